/**
 * The fewest insertions, deletions, substitutions and adjacent transpositions that
 * turn `word` into a prefix of `term`, or Infinity when that exceeds `maxDistance`.
 */
export function getPrefixEditDistance(
  word: string,
  term: string,
  maxDistance: number,
): number {
  const columnCount = Math.min(term.length, word.length + maxDistance) + 1;
  let secondLastRow: number[] = [];
  let lastRow: number[] = [];
  for (let column = 0; column < columnCount; column += 1) lastRow.push(column);

  let rowMinimum = 0;
  for (let rowIndex = 1; rowIndex <= word.length; rowIndex += 1) {
    const letter = word[rowIndex - 1];
    const row = [rowIndex];
    rowMinimum = rowIndex;
    for (let column = 1; column < columnCount; column += 1) {
      const isTransposed =
        letter === term[column - 2] && word[rowIndex - 2] === term[column - 1];
      const distance = Math.min(
        (lastRow[column - 1] ?? Infinity) +
          (letter === term[column - 1] ? 0 : 1),
        (lastRow[column] ?? Infinity) + 1,
        (row[column - 1] ?? Infinity) + 1,
        isTransposed ? (secondLastRow[column - 2] ?? Infinity) + 1 : Infinity,
      );
      row.push(distance);
      if (distance < rowMinimum) rowMinimum = distance;
    }
    if (rowMinimum > maxDistance) return Infinity;
    secondLastRow = lastRow;
    lastRow = row;
  }
  return rowMinimum;
}
