import { fireEvent, screen } from '@testing-library/react-native';

import type { CallLog } from '../../../src/domain/callLog/callLog';
import { UserStorage } from '../../../src/services/session/userStorage';
import { CALL_LOGS } from '../../../src/store/callLogs';
import { InMemoryServer } from '../../inMemoryServer/InMemoryServer';
import { addNarrativeRoutes } from '../../inMemoryServer/narrativeRoutes';
import { answerDialog, press, typeText } from '../../support/actions';
import { createDevice } from '../../support/device';
import { renderApp } from '../../support/renderApp';

const NOTES = 'Mrs. Alder fell at Sunnyvale, BP 120/80';
const MASKED_NOTES = 'Mrs. [NAME_1] fell at Sunnyvale, BP 120/80';

async function startNotes(
  notes = NOTES,
  options: Parameters<typeof renderApp>[0] = {},
) {
  const app = await renderApp(options);
  await press(/^Narrative/);
  await typeText('Call notes', notes);
  return app;
}

async function sendNotes() {
  await press('Review before sending');
  await press('Send and write narrative');
}

function listSentBodies(server: InMemoryServer) {
  return server.requests
    .filter(({ path }) => path === '/narrative')
    .map(({ body }) => body);
}

describe('sending notes', () => {
  it('sends the masked notes in the chosen format', async () => {
    const { server } = await startNotes();
    await press('CHART', 'radio');
    await sendNotes();
    expect(listSentBodies(server)).toEqual([
      { notes: MASKED_NOTES, format: 'chart' },
    ]);
  });

  it('sends what the user masked and unmasked', async () => {
    const { server } = await startNotes();
    await press('Review before sending');
    fireEvent.press(screen.getByText('Sunnyvale'));
    await press('Unmask Alder');
    await press('Send and write narrative');
    expect(listSentBodies(server)).toMatchObject([
      { notes: 'Mrs. Alder fell at [MASKED_1], BP 120/80' },
    ]);
  });

  it('sends the same text on Retry', async () => {
    const { server } = await startNotes();
    server.failRoute('POST /narrative', 503, 'model_failed');
    await sendNotes();
    addNarrativeRoutes(server);
    await press('Retry');
    await screen.findByLabelText('Narrative text');
    expect(listSentBodies(server)).toMatchObject([
      { notes: MASKED_NOTES },
      { notes: MASKED_NOTES },
    ]);
  });

  it.each([
    [503, 'model_not_configured', /no AI model set up/],
    [429, 'quota_exceeded', /daily limit/],
  ])('explains a %d %s', async (status, code, expectedMessage) => {
    const { server } = await startNotes();
    server.failRoute('POST /narrative', status, code);
    await sendNotes();
    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  it('keeps the notes when the request fails offline', async () => {
    const app = await startNotes();
    await app.setOnline(false);
    await sendNotes();
    await screen.findByRole('button', { name: 'Retry' });
    await press('Back');
    expect(screen.getByLabelText('Call notes')).toHaveDisplayValue(NOTES);
  });

  it.each([
    ['short', 'too short', 'Write at least 20 characters.'],
    [
      'long',
      'a'.repeat(8_005),
      'Too long by 5. The limit is 8,000 characters.',
    ],
  ])('refuses notes that are too %s', async (_, notes, expectedMessage) => {
    await startNotes(notes);
    await press('Review before sending');
    expect(screen.getByText(expectedMessage)).toBeVisible();
  });
});

describe('the narrative', () => {
  it('is copied with the masked values restored and nothing else', async () => {
    const { device } = await startNotes();
    await sendNotes();
    await press('Copy');
    expect(device.clipboard.copiedTexts).toEqual([`Subjective:\n${NOTES}`]);
  });

  it('shows withheld sentences and omitted values apart from its text', async () => {
    const { server } = await startNotes();
    server.route('POST /narrative', () => ({
      narrative: 'She fell.',
      withheldSentences: [
        { text: 'HR was 88.', heading: null, unsupportedTerms: ['88'] },
      ],
      omittedValues: ['BP 120/80'],
      modelName: 'test-model',
    }));
    await sendNotes();
    expect(await screen.findByLabelText('Narrative text')).toHaveDisplayValue(
      'She fell.',
    );
    expect(screen.getByText('HR was 88.')).toBeVisible();
    expect(screen.getByText('BP 120/80')).toBeVisible();
  });

  it('lists what the report lacks', async () => {
    await startNotes('72M fell, denies pain, refused transport, signed');
    await sendNotes();
    await screen.findByLabelText('Narrative text');
    expect(
      screen.getAllByText(/^(Vitals|Capacity|Risks explained|Witness)$/),
    ).toHaveLength(4);
  });

  it('is not replaced after an edit unless the user agrees', async () => {
    const { server } = await startNotes();
    await sendNotes();
    await typeText('Narrative text', 'My own words.');
    await press('Notes', 'radio');
    await sendNotes();
    await answerDialog('Cancel');
    expect(listSentBodies(server)).toHaveLength(1);
  });
});

describe('drafts', () => {
  it('keeps typed notes when the app is killed', async () => {
    const app = await startNotes();
    await app.restart();
    await press(/^Narrative/);
    await press(/^Continue your last draft/);
    expect(screen.getByLabelText('Call notes')).toHaveDisplayValue(NOTES);
  });

  it('reopens an edited narrative from the list', async () => {
    const app = await startNotes();
    await sendNotes();
    await typeText('Narrative text', 'My own words.');
    await press('Save draft');
    await app.restart();
    await press(/^Narrative/);
    await press('Drafts');
    await press(/^Mrs. Alder fell/);
    expect(screen.getByLabelText('Narrative text')).toHaveDisplayValue(
      'My own words.',
    );
  });

  it('deletes a draft from the device', async () => {
    const { device } = await startNotes();
    await press('Drafts');
    await press(/^Delete draft/);
    await answerDialog('Delete');
    expect(screen.getByText('No drafts')).toBeVisible();
    expect([...device.storage.values.keys()].join()).not.toContain(
      'narrativeDraft',
    );
  });

  it('neither syncs notes nor stores them in plain text', async () => {
    const app = await startNotes();
    await app.sync();
    const storedText = JSON.stringify([...app.device.storage.values]);
    expect(storedText).toContain('narrativeDraft');
    expect(storedText + JSON.stringify(app.server.requests)).not.toContain(
      'Alder',
    );
  });

  it('says so and keeps the text when the device is full', async () => {
    const { device } = await startNotes();
    device.storage.isFull = true;
    await typeText('Call notes', `${NOTES}, HR 88`);
    expect(
      await screen.findByText('Your latest changes aren’t saved'),
    ).toBeVisible();
    expect(screen.getByLabelText('Call notes')).toHaveDisplayValue(
      `${NOTES}, HR 88`,
    );
  });
});

it('inserts a closed call log into the notes with one press', async () => {
  const server = new InMemoryServer();
  const device = createDevice(server);
  const log: CallLog = {
    id: 'log',
    isClosed: true,
    entries: [
      {
        id: 'entry',
        givenAtMs: new Date(2027, 0, 11, 14, 32).getTime(),
        medicationName: 'Fentanyl',
        amount: '50',
        unit: 'mcg',
        isInfusion: false,
        route: 'IV',
      },
    ],
  };
  await new UserStorage(device, server.provider.id)
    .getCollection(CALL_LOGS)
    .saveItem(log.id, log);
  await startNotes(NOTES, { server, device });

  await press('Insert into notes');

  expect(screen.getByLabelText('Call notes')).toHaveDisplayValue(
    `${NOTES}\n14:32 Fentanyl 50 mcg IV\n`,
  );
});
