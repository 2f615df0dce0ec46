import { screen } from '@testing-library/react-native';

import { createProtocol } from '../factories/protocols';
import { InMemoryServer } from '../inMemoryServer/InMemoryServer';
import { press } from '../support/actions';
import { askQuestion } from '../support/assistant';
import { renderApp } from '../support/renderApp';

test('acceptance check 8: gives the no-match reply about burns with only cardiac protocols', async () => {
  const server = new InMemoryServer();
  server.publish(
    'protocol',
    createProtocol({
      category: 'Cardiac',
      title: 'Chest Pain',
      bodyMd: '## Treatment\n\nFor burning chest pain give aspirin 324 mg.',
    }),
  );
  await renderApp({ server });
  await press(/^Assistant/);

  await askQuestion('How do I treat burns?');

  expect(
    await screen.findByText(
      'No matching protocol found; consult medical control.',
    ),
  ).toBeOnTheScreen();
});
