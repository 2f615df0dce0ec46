import { runInTimeZone } from '../../../test/support/timeZone';
import { addDays, toDayNumber, toLocalInstant } from '../calendarDate';
import { DEFAULT_JOB_SETTINGS, type Job } from './jobs';
import { buildLedger } from './ledger';
import { getOvertimeSchedule, getPaySchedule, getPeriod } from './periods';
import type { Shift } from './shifts';
import { summarizePeriod } from './summary';

const SUNDAY = '2027-01-10';
const MAIN_JOB: Job = { ...DEFAULT_JOB_SETTINGS, id: null };

type ShiftOptions = Partial<
  Shift & { dayIndex: number; time: string; hours: number }
>;

function createShift({
  dayIndex = 0,
  time = '07:00',
  hours = 12,
  ...overrides
}: ShiftOptions): Shift {
  const start = toLocalInstant(addDays(SUNDAY, dayIndex), time);
  return {
    id: `${dayIndex} ${time}`,
    start: start.toISOString(),
    end: new Date(start.getTime() + hours * 3_600_000).toISOString(),
    breakMinutes: 0,
    rate: 30,
    jobId: null,
    ...overrides,
  };
}

function createShifts(dayIndexes: number[], fields = {}): Shift[] {
  return dayIndexes.map((dayIndex) => createShift({ dayIndex, ...fields }));
}

function summarize(shifts: Shift[], job = MAIN_JOB, date = SUNDAY) {
  const period = getPeriod(getPaySchedule(job), toDayNumber(date));
  return summarizePeriod(buildLedger(shifts, [job]), period);
}

runInTimeZone('America/New_York');

it('pays hours above 40 at time and a half', () => {
  expect(summarize(createShifts([1, 2, 3, 4, 5], { hours: 10 }))).toEqual({
    regularMinutes: 40 * 60,
    overtimeMinutes: 10 * 60,
    baseCents: 1500_00,
    premiumCents: 150_00,
    grossCents: 1650_00,
    overlapCount: 0,
  });
});

it.each([
  ['last', [24, 24, 24, 32]],
  ['first', [32, 24, 24, 24]],
])('uses the weighted average rate with the higher rate %s', (_, rates) => {
  const shifts = rates.map((rate, dayIndex) => createShift({ dayIndex, rate }));
  expect(summarize(shifts).grossCents).toBe(1352_00);
});

it('counts overtime separately for each job', () => {
  const shifts = [
    ...createShifts([0, 1, 2, 3], { rate: 25 }),
    createShift({ dayIndex: 4, rate: 32, jobId: 'second' }),
  ];
  const ledger = buildLedger(shifts, [MAIN_JOB, { ...MAIN_JOB, id: 'second' }]);
  const period = getPeriod(getPaySchedule(MAIN_JOB), toDayNumber(SUNDAY));
  expect(summarizePeriod(ledger, period).grossCents).toBe(1684_00);
});

describe('a 28-day overtime period with a threshold of 212 hours', () => {
  const job = {
    ...MAIN_JOB,
    otPeriodDays: 28,
    otThresholdHours: 212,
    otPeriodAnchor: SUNDAY,
    payPeriodWeeks: 2,
    payPeriodAnchor: SUNDAY,
  };
  const createNineShifts = () =>
    createShifts([0, 3, 6, 9, 12, 15, 18, 21, 24], { hours: 24, rate: 25 });

  it('pays 4 of 216 hours as overtime', () => {
    const period = getPeriod(getOvertimeSchedule(job), toDayNumber(SUNDAY));
    const ledger = buildLedger(createNineShifts(), [job]);
    expect(summarizePeriod(ledger, period).grossCents).toBe(5450_00);
  });

  it('puts the overtime in the pay period in which it was worked', () => {
    const totals = [SUNDAY, addDays(SUNDAY, 14)].map((date) =>
      summarize(createNineShifts(), job, date),
    );
    expect(totals).toMatchObject([
      { overtimeMinutes: 0, grossCents: 3000_00 },
      { overtimeMinutes: 4 * 60, grossCents: 2450_00 },
    ]);
  });
});

describe('a two-week pay period', () => {
  const job = { ...MAIN_JOB, payPeriodWeeks: 2, payPeriodAnchor: SUNDAY };

  it('pays two 40-hour weeks without overtime', () => {
    const shifts = createShifts([1, 2, 3, 4, 8, 9, 10, 11], { hours: 10 });
    expect(summarize(shifts, job).grossCents).toBe(2400_00);
  });

  it('does not average a long week with a short week', () => {
    const shifts = createShifts([1, 2, 3, 4, 5, 8, 9, 10], { hours: 10 });
    expect(summarize(shifts, job).overtimeMinutes).toBe(10 * 60);
  });
});

it('counts a Saturday night shift in the week of its local start date', () => {
  const shifts = [
    ...createShifts([1, 2, 3]),
    createShift({
      start: '2027-01-17T01:00:00Z',
      end: '2027-01-17T13:00:00Z',
    }),
  ];
  expect(summarize(shifts).grossCents).toBe(1560_00);
});

it('starts the overtime week on the configured weekday', () => {
  const job = { ...MAIN_JOB, periodStartDay: 1 };
  const totals = summarize(createShifts([0, 1, 2, 3]), job, '2027-01-11');
  expect(totals).toMatchObject({ regularMinutes: 36 * 60, overtimeMinutes: 0 });
});

it('pays 7 h 20 min at 30 as 220.00', () => {
  const shift = createShift({ hours: 8, breakMinutes: 40 });
  expect(summarize([shift]).grossCents).toBe(220_00);
});

it('rounds half a cent up', () => {
  const shift = createShift({ hours: 0.5, rate: 16.15 });
  expect(summarize([shift]).grossCents).toBe(8_08);
});

it('keeps four decimals of a rate', () => {
  const shifts = createShifts([1, 2, 3, 4], { hours: 10, rate: 28.8462 });
  expect(summarize(shifts).grossCents).toBe(1153_85);
});

it('applies the configured threshold and multiplier', () => {
  const job = { ...MAIN_JOB, otThresholdHours: 37.5, otMultiplier: 2 };
  const shifts = createShifts([1, 2, 3, 4], { hours: 10 });
  expect(summarize(shifts, job).grossCents).toBe(1275_00);
});

it('flags every shift that overlaps a longer one', () => {
  const shifts = [
    createShift({ hours: 24 }),
    createShift({ time: '09:00', hours: 1 }),
    createShift({ time: '15:00', hours: 1 }),
  ];
  expect(summarize(shifts).overlapCount).toBe(3);
});

it('does not flag back-to-back shifts', () => {
  expect(summarize(createShifts([0, 1], { hours: 24 })).overlapCount).toBe(0);
});
