/** version1.json is a device as release 1 wrote it. Never regenerate it: later releases must open it. */
import {
  openUserSession,
  type UserSession,
} from '../../src/services/session/userSession';
import type { CollectionDefinition } from '../../src/services/storage/collection';
import { loadCredentials } from '../../src/services/storage/credentials';
import { CALL_LOGS } from '../../src/store/callLogs';
import { CHAT_MESSAGES } from '../../src/store/chatMessages';
import { ENTITLEMENT } from '../../src/store/entitlement';
import { NARRATIVE_DRAFTS } from '../../src/store/narrativeDrafts';
import { PATIENT_WEIGHT } from '../../src/store/patient';
import { PREFERENCES } from '../../src/store/preferences';
import { READING_HISTORY } from '../../src/store/readingHistory';
import { RECENT_PLACES } from '../../src/store/recentPlaces';
import { InMemoryServer } from '../inMemoryServer/InMemoryServer';
import { createCoreServices } from '../support/coreServices';
import fixture from './version1.json';

let session: UserSession;

beforeAll(async () => {
  const services = createCoreServices(new InMemoryServer());
  await services.storage.multiSet(Object.entries(fixture.storage));
  Object.entries(fixture.secrets).forEach(([key, value]) =>
    services.secrets.values.set(key, value),
  );
  const { userId, token } = (await loadCredentials(services))!;
  session = await openUserSession(services, userId, {
    token,
    onUnauthorized() {},
  });
  await session.records.loadProtocols();
});

test('the records of every type open', () => {
  const { records } = session.records.state.getState();
  const counts = Object.fromEntries(
    Object.entries(records).map(([type, list]) => [type, list.length]),
  );
  expect(counts).toMatchObject({
    account: 1,
    agency: 1,
    protocol: 1,
    medication: 1,
    hospital: 1,
    shift: 2,
    job: 1,
    paySettings: 1,
    certification: 1,
    ceEntry: 1,
  });
});

test('the unsent edit is still queued', () => {
  expect(session.records.state.getState().edits).toMatchObject([
    { change: { record: { note: 'Not sent yet' } } },
  ]);
});

test('sync resumes from the stored cursor', () => {
  expect(session.checkpoint.state.getState().cursor).toEqual(
    expect.any(String),
  );
});

test.each<[CollectionDefinition<unknown>, unknown[]]>([
  [CALL_LOGS, [{ entries: [{ medicationName: 'Naloxone', amount: '0.4' }] }]],
  [CHAT_MESSAGES, [{ text: 'narcan dose' }, { kind: 'quote' }]],
  [ENTITLEMENT, [{ entitlement: { state: 'trial' } }]],
  [NARRATIVE_DRAFTS, [{ narrative: 'Subjective:\n72M fell.' }]],
  [PATIENT_WEIGHT, [{ text: '14.5', unit: 'kg' }]],
  [PREFERENCES, [{ theme: 'dark', weightUnit: 'lb' }]],
  [READING_HISTORY, [{ favoriteIds: [expect.any(String)] }]],
  [RECENT_PLACES, [[{ name: 'Eugene, OR' }]]],
])('collection %# opens with its items', async (definition, expectedItems) => {
  const { load, store } = session.storage.getCollection(definition);
  await load();
  expect([...store.getState().itemsById.values()]).toMatchObject(expectedItems);
});
