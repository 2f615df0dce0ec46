import { filterBySearchQuery } from '../search/filterBySearchQuery';
import { formatVial } from './formatDose';
import type { Medication } from './formulary';
import { normalizeName } from './listDoses';

/** By name, then from the weakest concentration to the strongest. */
export function sortMedications<Item extends Medication>(
  medications: readonly Item[],
): Item[] {
  const getStrength = (item: Item) =>
    item.concentrationMgPerMl ?? item.concentrationUnitsPerMl ?? 0;
  return medications
    .map((item) => ({ item, key: normalizeName(item.name) }))
    .sort((left, right) =>
      left.key === right.key
        ? getStrength(left.item) - getStrength(right.item)
        : Number(left.key > right.key) - Number(left.key < right.key),
    )
    .map(({ item }) => item);
}

export function listIndications(medication: Medication): string[] {
  return [...new Set(medication.rules.map((rule) => rule.indication))];
}

/** Matches the generic or brand name, and the indications only when no name matches. */
export function searchMedications<Item extends Medication>(
  medications: readonly Item[],
  query: string,
): Item[] {
  if (query.trim() === '') {
    return sortMedications(medications);
  }
  const nameMatches = filterBySearchQuery(medications, query, formatVial);
  return sortMedications(
    nameMatches.length > 0
      ? nameMatches
      : filterBySearchQuery(medications, query, (item) =>
          [formatVial(item), ...listIndications(item)].join(', '),
        ),
  );
}

/** Whether the drug of `medication` is also stocked in another concentration. */
export function hasOtherVial(
  medications: readonly Medication[],
  medication: Medication,
): boolean {
  const name = normalizeName(medication.name);
  return medications.some(
    (other) => other.id !== medication.id && normalizeName(other.name) === name,
  );
}
