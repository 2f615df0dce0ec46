import { fireEvent, screen } from '@testing-library/react-native';

import { createProtocol } from '../../factories/protocols';
import { createQuoteAnswer } from '../../inMemoryServer/assistantRoutes';
import { InMemoryServer } from '../../inMemoryServer/InMemoryServer';
import { answerDialog, openTab, press, typeText } from '../../support/actions';
import { askQuestion } from '../../support/assistant';
import { renderApp } from '../../support/renderApp';

const QUESTION = 'versed for seizures';
const DOSE_TEXT = /midazolam 0\.2 mg\/kg IM/;
const OFFLINE_TEXT =
  'Assistant needs a connection. Protocols are available offline.';

const seizures = createProtocol();
const quoteAnswer = createQuoteAnswer(seizures);

async function startApp() {
  const server = new InMemoryServer();
  server.publish('protocol', seizures);
  return renderApp({ server });
}

async function openAssistant() {
  const app = await startApp();
  await press(/^Assistant/);
  return app;
}

function listSentBodies(server: InMemoryServer) {
  return server.requests
    .filter(({ path }) => path === '/assistant')
    .map(({ body }) => body);
}

describe('an answer', () => {
  it('quotes the protocol under its title, with the disclaimer', async () => {
    await openAssistant();

    await askQuestion(QUESTION);

    expect(await screen.findByText(DOSE_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Protocol text')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Seizures' })).toBeOnTheScreen();
    expect(screen.getByText(/medical control govern/)).toBeOnTheScreen();
  });

  it('is labelled when a model wrote it', async () => {
    const { server } = await openAssistant();
    server.route('POST /assistant', () => ({
      ...quoteAnswer,
      kind: 'generated',
      text: 'Give midazolam 0.2 mg/kg IM.',
      quote: null,
    }));

    await askQuestion(QUESTION);

    expect(await screen.findByText(DOSE_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('AI summary')).toBeOnTheScreen();
  });

  it.each([
    [{ missingMedications: ['lorazepam'] }, /doesn’t mention lorazepam/],
    [{ lacksPediatricGuidance: true }, 'This may be an adult dose'],
  ])('warns about a quote with %j', async (fields, expectedText) => {
    const { server } = await openAssistant();
    server.route('POST /assistant', () => ({
      ...quoteAnswer,
      quote: { ...quoteAnswer.quote, ...fields },
    }));

    await askQuestion(QUESTION);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('opens its cited protocol', async () => {
    await openAssistant();
    await askQuestion(QUESTION);

    await press('Source 1: Seizures, Treatment');

    expect(await screen.findByText('Check blood glucose.')).toBeOnTheScreen();
  });

  it('offers to call medical control when nothing matches', async () => {
    const { device } = await openAssistant();
    await askQuestion('burns');

    await press('Call medical control');

    expect(device.links.open).toHaveBeenCalledWith('tel:5415550100');
  });

  it('is hidden once its protocol is revised', async () => {
    const app = await openAssistant();
    await askQuestion(QUESTION);

    app.server.publish('protocol', { ...seizures, version: 2 });
    await app.sync();

    expect(await screen.findByText(/protocol has changed/)).toBeOnTheScreen();
    expect(screen.queryByText(DOSE_TEXT)).toBeNull();
  });
});

describe('a question', () => {
  it('can be one of the suggestions', async () => {
    const { server } = await openAssistant();

    await press('Seizure dose with no IV');

    expect(listSentBodies(server)).toMatchObject([
      { question: 'Seizure dose with no IV' },
    ]);
  });

  it('shows its identifiers before sending, and leaves without them', async () => {
    const { server } = await openAssistant();

    await typeText('Question', 'DOB 01/02/1960, seizures');
    expect(
      screen.getByLabelText('Won’t be sent, 01/02/1960'),
    ).toBeOnTheScreen();
    await press('Send question');

    expect(listSentBodies(server)).toMatchObject([
      { question: 'DOB [DATE_1], seizures' },
    ]);
  });

  it('is sent with a masked value that the user restores', async () => {
    const { server } = await openAssistant();
    await typeText('Question', 'DOB 01/02/1960, seizures');

    await press(/^Won’t be sent/);
    fireEvent.press(screen.getByText('[DATE_1]'));
    await press('Done');
    await press('Send question');

    expect(listSentBodies(server)).toMatchObject([
      { question: 'DOB 01/02/1960, seizures' },
    ]);
  });

  it('cannot be sent over 500 characters', async () => {
    await openAssistant();

    await typeText('Question', 'a'.repeat(501));

    expect(screen.getByText(/Too long: 501 of 500/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Send question')).toBeDisabled();
  });

  it('carries the pinned protocol until it is unpinned', async () => {
    const { server } = await startApp();
    await openTab('Protocols');
    await press(/^Seizures/);
    await press('Ask about this');

    await askQuestion('max dose');
    await press('Unpin Seizures');
    await askQuestion('max dose');

    expect(listSentBodies(server)).toMatchObject([
      { pinnedProtocolId: seizures.id },
      { pinnedProtocolId: null },
    ]);
  });

  it('keeps its typed text after leaving the screen', async () => {
    await openAssistant();
    await typeText('Question', QUESTION);

    await press('Back');
    await press(/^Assistant/);

    expect(screen.getByDisplayValue(QUESTION)).toBeOnTheScreen();
  });

  it('shows progress until the answer arrives', async () => {
    const { server } = await openAssistant();
    let sendAnswer: (answer: unknown) => void = () => {};
    server.route(
      'POST /assistant',
      () => new Promise((resolve) => (sendAnswer = resolve)),
    );

    await askQuestion(QUESTION);
    expect(screen.getByLabelText(/Searching/)).toBeOnTheScreen();
    sendAnswer(quoteAnswer);

    expect(await screen.findByText(DOSE_TEXT)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Searching/)).toBeNull();
  });
});

describe('a failure', () => {
  it('disables sending while offline', async () => {
    const app = await openAssistant();
    await typeText('Question', QUESTION);

    await app.setOnline(false);

    expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
    expect(screen.getByLabelText('Send question')).toBeDisabled();
  });

  it.each([
    [429, 'quota_exceeded', 'Daily limit reached'],
    [402, 'subscription_required', 'Subscription needed'],
    [504, 'timeout', 'No answer in time'],
  ])('explains status %d', async (status, code, expectedTitle) => {
    const { server } = await openAssistant();
    server.failRoute('POST /assistant', status, code);

    await askQuestion(QUESTION);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('keeps the question for a retry, also after a restart', async () => {
    const app = await openAssistant();
    app.server.failRoute('POST /assistant', 503, 'unavailable');
    await askQuestion(QUESTION);
    await app.restart();
    await press(/^Assistant/);
    app.server.route('POST /assistant', () => quoteAnswer);

    await press('Retry');

    expect(await screen.findByText(DOSE_TEXT)).toBeOnTheScreen();
  });
});

describe('the chat', () => {
  it('survives a restart and is not stored as plain text', async () => {
    const app = await openAssistant();
    await askQuestion(QUESTION);

    await app.restart();
    await press(/^Assistant/);

    expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
    expect([...app.device.storage.values.values()].join()).not.toContain(
      QUESTION,
    );
  });

  it('is cleared after confirmation', async () => {
    await openAssistant();
    await askQuestion(QUESTION);

    await press('Clear chat');
    await answerDialog('Clear');

    expect(await screen.findByText('Ask your protocols')).toBeOnTheScreen();
  });
});
