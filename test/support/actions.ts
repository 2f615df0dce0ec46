import { fireEvent, screen, within } from '@testing-library/react-native';

import { flushTasks } from './renderApp';

type Name = string | RegExp;

/** Presses the control with this accessibility label. */
export async function press(
  name: Name,
  role: 'button' | 'checkbox' | 'radio' | 'switch' = 'button',
) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushTasks();
}

export async function typeText(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushTasks();
}

export async function openTab(name: string) {
  fireEvent.press(await screen.findByLabelText(`${name} tab`));
  await flushTasks();
}

/** Presses a button of the confirmation dialog. */
export async function answerDialog(name: Name) {
  fireEvent.press(
    within(await screen.findByTestId('confirmDialog')).getByRole('button', {
      name,
    }),
  );
  await flushTasks();
}
