import { screen } from '@testing-library/react-native';

import { press, typeText } from '../support/actions';
import { renderApp } from '../support/renderApp';

it('acceptance check 9: shows a date of birth masked before sending', async () => {
  const { server } = await renderApp();
  await press(/^Narrative/);

  await typeText('Call notes', '67M chest pain, DOB 01/02/1960, BP 120/80');
  await press('Review before sending');

  expect(screen.getByTestId('maskedTextPreview')).toHaveTextContent(
    '67M chest pain, DOB [DATE_1], BP 120/80',
  );
  expect(server.requests.map(({ path }) => path)).not.toContain('/narrative');
});
