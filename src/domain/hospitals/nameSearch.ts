const ABBREVIATIONS: Record<string, string> = {
  st: 'saint',
  mt: 'mount',
  ft: 'fort',
};

const searchTextCache = new WeakMap<object, string>();

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** Every word follows a space; "St" and "Saint" each yield both spellings. */
function getSearchText(hospital: { name: string }): string {
  let searchText = searchTextCache.get(hospital);
  if (searchText === undefined) {
    searchText = ` ${normalizeText(hospital.name)} `;
    for (const [short, long] of Object.entries(ABBREVIATIONS)) {
      if (searchText.includes(` ${short} `)) {
        searchText += `${long} `;
      } else if (searchText.includes(` ${long} `)) {
        searchText += `${short} `;
      }
    }
    searchTextCache.set(hospital, searchText);
  }
  return searchText;
}

/**
 * Returns the hospitals in whose name every word of `query` starts a word.
 * Names that start with the query come first; ties keep the input order.
 */
export function searchHospitalsByName<Item extends { name: string }>(
  hospitals: readonly Item[],
  query: string,
  limit = Infinity,
): Item[] {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === '') {
    return [];
  }
  const terms = normalizedQuery.split(' ').map((term) => ` ${term}`);
  const prefix = ` ${normalizedQuery}`;
  const prefixMatches: Item[] = [];
  const otherMatches: Item[] = [];
  for (const hospital of hospitals) {
    const searchText = getSearchText(hospital);
    if (terms.every((term) => searchText.includes(term))) {
      (searchText.startsWith(prefix) ? prefixMatches : otherMatches).push(
        hospital,
      );
    }
  }
  return [...prefixMatches, ...otherMatches].slice(0, limit);
}

/** Compares precomputed keys, because `localeCompare` is slow under Hermes. */
export function sortHospitalsByName<Item extends { name: string }>(
  hospitals: readonly Item[],
): Item[] {
  return hospitals
    .map((hospital) => ({ hospital, key: getSearchText(hospital) }))
    .sort(
      (left, right) =>
        Number(left.key > right.key) - Number(left.key < right.key),
    )
    .map(({ hospital }) => hospital);
}
