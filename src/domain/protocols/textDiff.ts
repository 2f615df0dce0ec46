import { diffArrays, type ChangeObject } from 'diff';

import type { HighlightedText } from '../highlightedText';

interface DiffLine extends HighlightedText {
  kind: 'unchanged' | 'removed' | 'added';
}

export type DiffRow = DiffLine | { kind: 'collapsed'; lineCount: number };

/** The diff costs the square of the edit length. A larger edit is shown as a full replacement. */
const MAX_EDIT_LENGTH = 400;

function diffTokens(
  before: string[],
  after: string[],
): ChangeObject<string[]>[] {
  return (
    diffArrays(before, after, { maxEditLength: MAX_EDIT_LENGTH }) ?? [
      { value: before, count: before.length, removed: true, added: false },
      { value: after, count: after.length, removed: false, added: true },
    ]
  );
}

function splitLines(text: string): string[] {
  return text
    .split(/\r\n?|\n/)
    .map((line) => line.trimEnd())
    .filter(Boolean);
}

/** Words end only at whitespace, so that a changed `0.15` is marked whole. */
function markChangedWords(before: string, after: string): [DiffLine, DiffLine] {
  const removed: DiffLine = { kind: 'removed', text: '', ranges: [] };
  const added: DiffLine = { kind: 'added', text: '', ranges: [] };
  for (const change of diffTokens(
    before.split(/(\s+)/),
    after.split(/(\s+)/),
  )) {
    const text = change.value.join('');
    if (change.added || change.removed) {
      const line = change.added ? added : removed;
      line.ranges.push({
        start: line.text.length,
        end: line.text.length + text.length,
      });
    }
    if (!change.added) removed.text += text;
    if (!change.removed) added.text += text;
  }
  return [removed, added];
}

function createLines(kind: DiffLine['kind'], texts: string[]): DiffLine[] {
  return texts.map((text) => ({ kind, text, ranges: [] }));
}

function createReplacement(before: string[], after: string[]): DiffLine[] {
  return before.length === after.length
    ? before.flatMap((line, index) =>
        markChangedWords(line, after[index] ?? ''),
      )
    : [...createLines('removed', before), ...createLines('added', after)];
}

/**
 * Keeps the line next to each change and the heading above it, which tells an
 * adult dose from a pediatric one. Collapses the other lines.
 */
function createContext(
  lines: string[],
  followsChange: boolean,
  precedesChange: boolean,
): DiffRow[] {
  const headingIndex = lines.map((line) => /^#+ /.test(line)).lastIndexOf(true);
  const rows: DiffRow[] = [];
  lines.forEach((text, index) => {
    const previousRow = rows.at(-1);
    if (
      (followsChange && index === 0) ||
      (precedesChange && (index === headingIndex || index === lines.length - 1))
    ) {
      rows.push({ kind: 'unchanged', text, ranges: [] });
    } else if (previousRow?.kind === 'collapsed') previousRow.lineCount += 1;
    else rows.push({ kind: 'collapsed', lineCount: 1 });
  });
  return rows;
}

/** Compares two Markdown texts by line, ignoring blank lines. Equal texts give no rows. */
export function diffTexts(before: string, after: string): DiffRow[] {
  const changes = diffTokens(splitLines(before), splitLines(after));
  if (!changes.some((change) => change.added || change.removed)) return [];
  return changes.flatMap((change, index): DiffRow[] => {
    const previous = changes[index - 1];
    const next = changes[index + 1];
    if (change.added) {
      return createReplacement(
        previous?.removed ? previous.value : [],
        change.value,
      );
    }
    if (change.removed)
      return next?.added ? [] : createLines('removed', change.value);
    return createContext(change.value, !!previous, !!next);
  });
}
