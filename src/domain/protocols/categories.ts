import { normalizeText } from '../search/tokenize';

interface CategorizedProtocol {
  category: string;
  title: string;
}

/** Orders `2` before `10`. On Hermes, each Intl.Collator comparison is a slow native call. */
function sortNaturally<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): Item[] {
  return items
    .map((item) => ({
      item,
      key: normalizeText(getText(item)).replace(/\d+/g, (digits) =>
        digits.padStart(8, '0'),
      ),
    }))
    .sort(
      (left, right) =>
        Number(left.key > right.key) - Number(left.key < right.key),
    )
    .map(({ item }) => item);
}

/** Groups by category regardless of letter case. Groups and titles are in natural order. */
export function groupByCategory<Protocol extends CategorizedProtocol>(
  protocols: readonly Protocol[],
): { category: string; protocols: Protocol[] }[] {
  const groups = new Map<string, { category: string; protocols: Protocol[] }>();
  for (const protocol of sortNaturally(protocols, ({ title }) => title)) {
    const key = protocol.category.toLowerCase();
    const group = groups.get(key) ?? {
      category: protocol.category,
      protocols: [],
    };
    group.protocols.push(protocol);
    groups.set(key, group);
  }
  return sortNaturally([...groups.values()], ({ category }) => category);
}
