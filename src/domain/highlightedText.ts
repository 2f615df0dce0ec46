export interface HighlightedText {
  text: string;
  /** Sorted and disjoint. `end` is exclusive. */
  ranges: { start: number; end: number }[];
}
