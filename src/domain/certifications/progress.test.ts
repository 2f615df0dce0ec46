import { calculateProgress, sumHours } from './progress';
import { getNremtRequirements } from './templates';

const PARAMEDIC = {
  requiredCeHours: 60,
  requirements: getNremtRequirements('paramedic'),
};

it('counts sixty cardiology hours as 37 of 60 for a paramedic', () => {
  const entries = [{ category: 'Cardiology', hours: 60 }];
  expect(calculateProgress(PARAMEDIC, entries)).toMatchObject({
    loggedHours: 60,
    countedHours: 37,
    requiredHours: 60,
  });
});

it('fills local and then individual hours with the surplus', () => {
  const { requirements } = calculateProgress(PARAMEDIC, [
    { category: 'Airway', hours: 16 },
    { category: 'Local', hours: 8 },
  ]);
  expect(requirements.filter((item) => item.countedHours > 0)).toMatchObject([
    { category: 'Airway', countedHours: 6 },
    { category: 'Local', countedHours: 15 },
    { category: 'Individual', countedHours: 3 },
  ]);
});

it('does not count local hours toward a national topic', () => {
  const entries = [{ category: 'Local', hours: 60 }];
  expect(calculateProgress(PARAMEDIC, entries).countedHours).toBe(30);
});

it('matches a category regardless of case and surrounding spaces', () => {
  const entries = [{ category: ' AIRWAY ', hours: 2 }];
  expect(calculateProgress(PARAMEDIC, entries).requirements[0]).toMatchObject({
    category: 'Airway',
    countedHours: 2,
  });
});

it('counts any category, up to the total, without requirements', () => {
  const certification = { requiredCeHours: 10, requirements: [] };
  const entries = [
    { category: 'Airway', hours: 8 },
    { category: '', hours: 4 },
  ];
  expect(calculateProgress(certification, entries).countedHours).toBe(10);
});

it('adds fractional hours exactly', () => {
  expect(sumHours([{ hours: 0.1 }, { hours: 0.2 }])).toBe(0.3);
});

it.each([
  ['emr', [1.5, 2, 1, 2.5, 1, 4, 4], 16],
  ['emt', [4, 5, 3, 6, 2, 10, 10], 40],
  ['aemt', [5, 6, 4, 7, 3, 12.5, 12.5], 50],
  ['paramedic', [6, 7, 5, 8, 4, 15, 15], 60],
] as const)('has the NREMT hours of %s', (level, expectedHours, total) => {
  const requirements = getNremtRequirements(level);
  expect(requirements.map(({ hours }) => hours)).toEqual(expectedHours);
  expect(sumHours(requirements)).toBe(total);
});
