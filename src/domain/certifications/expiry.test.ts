import { runInTimeZone } from '../../../test/support/timeZone';
import { getLocalDate } from '../calendarDate';
import { getCertificationState, listNearExpiry } from './expiry';

const CERTIFICATION = { expiresOn: '2027-03-31', reminderDays: 60 };

it.each([
  ['2027-01-29', 'valid'],
  ['2027-01-30', 'expiring'],
  ['2027-03-31', 'expiring'],
  ['2027-04-01', 'expired'],
])('on %s is %s', (today, expected) => {
  expect(getCertificationState(CERTIFICATION, today)).toBe(expected);
});

describe('in Los Angeles', () => {
  runInTimeZone('America/Los_Angeles');

  it.each([
    ['2027-04-01T06:59:00Z', 'expiring'],
    ['2027-04-01T07:00:00Z', 'expired'],
  ])('at %s is %s', (now, expected) => {
    const today = getLocalDate(new Date(now));
    expect(getCertificationState(CERTIFICATION, today)).toBe(expected);
  });
});

it('lists the certifications within 60 days of expiry, earliest first', () => {
  const certifications = [
    { name: 'in 61 days', expiresOn: '2027-03-03' },
    { name: 'in 60 days', expiresOn: '2027-03-02' },
    { name: 'yesterday', expiresOn: '2026-12-31' },
    { name: 'last summer', expiresOn: '2026-07-01' },
  ];
  const names = listNearExpiry(certifications, '2027-01-01').map(
    ({ name }) => name,
  );
  expect(names).toEqual(['yesterday', 'in 60 days']);
});
