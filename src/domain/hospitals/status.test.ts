import { createHospital } from '../../../test/factories/hospital';
import { isOnDiversion } from './status';

test('a diversion ends at its expiry', () => {
  const diversionExpiresAt = '2027-01-11T08:00:00Z';
  const hospital = createHospital({ diversionExpiresAt });
  const expiryMs = Date.parse(diversionExpiresAt);

  expect(isOnDiversion(hospital, expiryMs - 1)).toBe(true);
  expect(isOnDiversion(hospital, expiryMs)).toBe(false);
});
