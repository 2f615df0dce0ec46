import { type MaskOverrides, NO_OVERRIDES } from '../masking/preview';
import { type MaskedText, restorePlaceholders } from '../masking/placeholders';

export const NARRATIVE_FORMATS = ['soap', 'chart', 'chronological'] as const;
export type NarrativeFormat = (typeof NARRATIVE_FORMATS)[number];

export const MIN_NOTES_LENGTH = 20;
export const MAX_NOTES_LENGTH = 8_000;

/** The server writes this under a heading that has no sentence. */
const EMPTY_SECTION_TEXT = 'Not documented.';

export interface WithheldSentence {
  text: string;
  heading: string | null;
  unsupportedTerms: string[];
}

/** The outcome of comparing a generated narrative with its notes. */
export interface NarrativeReview {
  withheldSentences: WithheldSentence[];
  omittedValues: string[];
  modelName: string;
}

export interface NarrativeDraft {
  id: string;
  userId: string;
  notes: string;
  format: NarrativeFormat;
  narrative: string;
  status: 'draft' | 'generated' | 'edited';
  createdAt: string;
  maskOverrides: MaskOverrides;
  review: NarrativeReview | null;
  /** True when the notes were edited after the narrative was generated. */
  isOutdated: boolean;
}

export function createDraft(
  identity: Pick<NarrativeDraft, 'id' | 'userId' | 'createdAt' | 'format'>,
): NarrativeDraft {
  return {
    ...identity,
    notes: '',
    narrative: '',
    status: 'draft',
    maskOverrides: NO_OVERRIDES,
    review: null,
    isOutdated: false,
  };
}

export function findLengthError(notes: string): 'tooShort' | 'tooLong' | null {
  if (notes.length > MAX_NOTES_LENGTH) return 'tooLong';
  return notes.trim().length < MIN_NOTES_LENGTH ? 'tooShort' : null;
}

export function editNotes(
  draft: NarrativeDraft,
  notes: string,
): NarrativeDraft {
  return { ...draft, notes, isOutdated: draft.status !== 'draft' };
}

export function editNarrative(
  draft: NarrativeDraft,
  narrative: string,
): NarrativeDraft {
  return { ...draft, narrative, status: 'edited' };
}

/** Stores a generated narrative, with the masked values put back. */
export function applyGeneration(
  draft: NarrativeDraft,
  generation: NarrativeReview & { narrative: string },
  placeholders: MaskedText['placeholders'],
): NarrativeDraft {
  const restore = (text: string) => restorePlaceholders(text, placeholders);
  return {
    ...draft,
    narrative: restore(generation.narrative),
    status: 'generated',
    isOutdated: false,
    review: {
      modelName: generation.modelName,
      omittedValues: generation.omittedValues.map(restore),
      withheldSentences: generation.withheldSentences.map((sentence) => ({
        ...sentence,
        text: restore(sentence.text),
      })),
    },
  };
}

/** Without its heading, which the user may have deleted, it goes at the end. */
function insertSentence(narrative: string, sentence: WithheldSentence): string {
  const blocks = narrative.split('\n\n');
  const index = blocks.findIndex((block) =>
    block.startsWith(`${sentence.heading}:`),
  );
  const block = blocks[index];
  if (block === undefined) return `${narrative}\n\n${sentence.text}`.trim();
  blocks[index] = block.endsWith(EMPTY_SECTION_TEXT)
    ? block.slice(0, -EMPTY_SECTION_TEXT.length) + sentence.text
    : `${block} ${sentence.text}`;
  return blocks.join('\n\n');
}

/** Moves a withheld sentence into the narrative on the user's word. */
export function acceptWithheldSentence(
  draft: NarrativeDraft,
  sentence: WithheldSentence,
): NarrativeDraft {
  return {
    ...editNarrative(draft, insertSentence(draft.narrative, sentence)),
    review: draft.review && {
      ...draft.review,
      withheldSentences: draft.review.withheldSentences.filter(
        (other) => other !== sentence,
      ),
    },
  };
}
