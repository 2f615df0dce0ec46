import { resolveAccess } from './access';
import { advanceClock } from './monotonicClock';

const trialEndsAt = '2027-01-15T12:00:00Z';
const paidThroughAt = '2027-03-01T12:00:00Z';

test.each([
  ['2027-01-01T12:00:00Z', { state: 'trial', dayCount: 14 }],
  ['2027-01-15T11:59:00Z', { state: 'trial', dayCount: 1 }],
  ['2027-01-15T12:00:00Z', { state: 'expired' }],
])('without a subscription, access at %s is %j', (now, expected) => {
  expect(
    resolveAccess({ trialEndsAt, paidThroughAt: null }, Date.parse(now)),
  ).toEqual(expected);
});

test.each([
  ['2027-01-02T12:00:00Z', { state: 'active' }],
  ['2027-03-01T12:00:00Z', { state: 'grace', dayCount: 7 }],
  ['2027-03-08T11:59:00Z', { state: 'grace', dayCount: 1 }],
  ['2027-03-08T12:00:00Z', { state: 'expired' }],
])('with a subscription, access at %s is %j', (now, expected) => {
  expect(
    resolveAccess({ trialEndsAt, paidThroughAt }, Date.parse(now)),
  ).toEqual(expected);
});

test('time keeps advancing after the device clock is turned back', () => {
  const turnedBack = advanceClock(
    { serverTimeMs: 5000, deviceTimeMs: 4000 },
    1000,
  );
  expect(advanceClock(turnedBack, 1500).serverTimeMs).toBe(5500);
});
