import type { StateBlock } from 'markdown-it';

import { getLineText, pushInline } from './blockRules';

/** Short rows are padded to the widest one, so the limit bounds the token count. */
const MAX_COLUMN_COUNT = 40;
const MIN_WRAP_LENGTH = 9;
const MAX_WRAP_LENGTH = 24;
const CELL_SEPARATOR_PATTERN = /(?<!\\)\|/;
const DELIMITER_CELL_PATTERN = /^:?-+:?$/;

/** Returns no cells for a line that is not a table row. */
function splitCells(line: string): string[] {
  const cells = line.split(CELL_SEPARATOR_PATTERN).map((cell) => cell.trim());
  if (cells.length < 2 || cells.length > MAX_COLUMN_COUNT) return [];
  return cells.slice(cells[0] ? 0 : 1, cells.at(-1) ? undefined : -1);
}

function isDelimiterRow(cells: string[]): boolean {
  return (
    cells.length > 0 && cells.every((cell) => DELIMITER_CELL_PATTERN.test(cell))
  );
}

/** The characters for each line of `cell`: its longest word, and more as its text grows. */
function measureCell(cell: string): number {
  const wrapLength = Math.min(
    Math.max(cell.length / 3, MIN_WRAP_LENGTH),
    MAX_WRAP_LENGTH,
  );
  return cell
    .split(/\s+/)
    .reduce(
      (length, word) => Math.max(length, word.length),
      Math.min(cell.length, Math.ceil(wrapLength)),
    );
}

function measureColumns(rows: string[][]): number[] {
  const lengths: number[] = [];
  for (const cells of rows) {
    cells.forEach((cell, index) => {
      lengths[index] = Math.max(lengths[index] ?? 1, measureCell(cell));
    });
  }
  return lengths;
}

function pushTable(
  state: StateBlock,
  rows: string[][],
  hasHeader: boolean,
): void {
  const columnLengths = measureColumns(rows);
  state.push('table_open', 'table', 1);
  rows.forEach((cells, rowIndex) => {
    const tag = hasHeader && rowIndex === 0 ? 'th' : 'td';
    state.push('tr_open', 'tr', 1);
    columnLengths.forEach((columnLength, columnIndex) => {
      state.push(`${tag}_open`, tag, 1).attrSet('length', String(columnLength));
      pushInline(state, cells[columnIndex] ?? '');
      state.push(`${tag}_close`, tag, -1);
    });
    state.push('tr_close', 'tr', -1);
  });
  state.push('table_close', 'table', -1);
}

/**
 * Replaces markdown-it's table rule, which drops the cells that exceed the header
 * and ignores indented tables and tables without a header.
 */
export function parseTable(
  state: StateBlock,
  startLine: number,
  endLine: number,
  isSilent: boolean,
): boolean {
  const getCells = (lineIndex: number) =>
    lineIndex < endLine ? splitCells(getLineText(state, lineIndex)) : [];
  const firstRow = getCells(startLine);
  if (firstRow.length === 0) return false;
  const hasHeader = isDelimiterRow(getCells(startLine + 1));
  if (!hasHeader && !getLineText(state, startLine).startsWith('|')) {
    return false;
  }
  if (isSilent) return true;

  const rows = [firstRow];
  state.line = startLine + (hasHeader ? 2 : 1);
  for (let row; (row = getCells(state.line)).length > 0; state.line += 1) {
    rows.push(row);
  }
  pushTable(state, rows, hasHeader);
  return true;
}
