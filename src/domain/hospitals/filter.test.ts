import { EMPTY_FILTER, isFilterActive, matchesFilter } from './filter';
import { STROKE_LEVELS } from './types';
import type { Capabilities } from './types';

function matchesCapabilities(
  offered: Partial<Capabilities>,
  required: Partial<Capabilities>,
) {
  return matchesFilter(
    { ...EMPTY_FILTER, ...offered },
    { ...EMPTY_FILTER, ...required },
  );
}

test.each(['traumaLevel', 'pediatricTraumaLevel'])(
  'a %s filter matches that level or better, and never no level',
  (field) => {
    const matchingLevels = [1, 2, 3, 4, 5, null].filter((level) =>
      matchesCapabilities({ [field]: level }, { [field]: 3 }),
    );

    expect(matchingLevels).toEqual([1, 2, 3]);
  },
);

test('a pediatric trauma level does not satisfy the adult trauma filter', () => {
  expect(
    matchesCapabilities({ pediatricTraumaLevel: 1 }, { traumaLevel: 5 }),
  ).toBe(false);
});

test('a pediatric trauma center satisfies the pediatric filter', () => {
  expect(
    matchesCapabilities({ pediatricTraumaLevel: 2 }, { pediatric: true }),
  ).toBe(true);
});

test('thrombectomy-capable ranks between primary and comprehensive', () => {
  const matchingLevels = STROKE_LEVELS.filter((strokeLevel) =>
    matchesCapabilities({ strokeLevel }, { strokeLevel: 'thrombectomy' }),
  );

  expect(matchingLevels).toEqual(['thrombectomy', 'comprehensive']);
});

test.each(['stemi', 'pediatric', 'burn', 'ob', 'helipad'])(
  'the %s filter requires that capability',
  (field) => {
    expect(matchesCapabilities({ [field]: true }, { [field]: true })).toBe(
      true,
    );
    expect(matchesCapabilities({}, { [field]: true })).toBe(false);
  },
);

test('several filters must all match', () => {
  expect(
    matchesCapabilities({ stemi: true }, { stemi: true, burn: true }),
  ).toBe(false);
});

test('a filter is active once it requires anything', () => {
  expect(isFilterActive(EMPTY_FILTER)).toBe(false);
  expect(isFilterActive({ ...EMPTY_FILTER, traumaLevel: 5 })).toBe(true);
});
