import { screen } from '@testing-library/react-native';

import { createHospital, createHospitalAt } from '../factories/hospital';
import {
  findListedHospitals,
  openFinder,
  SEARCH_FIELD,
} from '../screens/hospitals/support';
import { press } from '../support/actions';

test('acceptance check 5: lists only the STEMI hospital, with its distance', async () => {
  await openFinder([
    createHospitalAt(2, { name: 'Alder General' }),
    createHospitalAt(8, { name: 'Birch Heart Center', stemi: true }),
  ]);
  expect(await findListedHospitals()).toHaveLength(2);

  await press('STEMI', 'checkbox');

  expect(screen.getByText('Birch Heart Center')).toBeVisible();
  expect(screen.getByText('5.0 mi')).toBeVisible();
  expect(screen.queryByText('Alder General')).toBeNull();
});

test('acceptance check 6: shows a place search when location is denied', async () => {
  await openFinder([createHospital()], { location: { access: 'denied' } });

  expect(await screen.findByText('Location isn’t allowed')).toBeVisible();
  expect(screen.getByLabelText(SEARCH_FIELD)).toBeVisible();
});
