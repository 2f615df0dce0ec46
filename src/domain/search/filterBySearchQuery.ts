import { parseQuery } from './parseQuery';
import { POSITION_BITS, PositionalIndex } from './PositionalIndex';
import { TermDictionary } from './TermDictionary';

/**
 * Keeps, in order, the items whose short text matches every word of `query` by
 * prefix, typo, abbreviation or brand name. An empty query keeps them all.
 */
export function filterBySearchQuery<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const dictionary = new TermDictionary();
  const index = new PositionalIndex(dictionary);
  items.forEach((item, itemIndex) => index.add(itemIndex, getText(item)));

  const matchingIndexSets = parseQuery(
    query,
    dictionary,
    ({ terms }) => index.findPhrase(terms).length > 0,
  ).map(
    (clause) =>
      new Set(
        clause
          .flatMap(({ terms }) => index.findPhrase(terms))
          .map((occurrence) => occurrence >> POSITION_BITS),
      ),
  );
  return items.filter((_, itemIndex) =>
    matchingIndexSets.every((indexes) => indexes.has(itemIndex)),
  );
}
