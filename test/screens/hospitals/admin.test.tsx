import { screen } from '@testing-library/react-native';

import type {
  HospitalImportReport,
  HospitalRecord,
} from '../../../src/services/api/generated';
import { createHospital } from '../../factories/hospital';
import { InMemoryServer } from '../../inMemoryServer/InMemoryServer';
import { HttpError, type Request } from '../../inMemoryServer/router';
import { answerDialog, press, typeText } from '../../support/actions';
import { renderApp } from '../../support/renderApp';

const COORDINATES = 'Latitude, longitude';
const alder = createHospital({ name: 'Alder' });

async function openAdminHospitals(...hospitals: HospitalRecord[]) {
  const server = new InMemoryServer();
  server.publish('hospital', ...hospitals);
  const app = await renderApp({ server, user: server.admin });
  await press(/Admin console/);
  await press(/^Hospitals,/);
  return app;
}

function getWrites(server: InMemoryServer): Request[] {
  return server.requests.filter(({ path }) => path.startsWith('/hospitals'));
}

describe('editor', () => {
  async function fillNewHospital() {
    const app = await openAdminHospitals();
    await press('Add a hospital');
    await typeText('Name', 'Cedar');
    await typeText(COORDINATES, '44.1° N, 123.2° W');
    return app;
  }

  /** Opens the editor, after which another admin saves `latest`. */
  async function editDuringOtherSave(latest: HospitalRecord) {
    const { server } = await openAdminHospitals(alder);
    await press(/^Alder/);
    await typeText('Phone', '541-555-0199');
    server.publish('hospital', latest);
    server.failRoute('PUT /hospitals/:id', 409, 'stale_write');
    await press('Save');
    await screen.findByText('Someone else changed this hospital');
    return server;
  }

  test('a new hospital is listed after saving', async () => {
    const { server } = await fillNewHospital();
    server.route('POST /hospitals', ({ body }) => {
      const hospital = createHospital(body as Partial<HospitalRecord>);
      server.publish('hospital', hospital);
      return hospital;
    });
    await press(/^Trauma level/);
    await press('Level II', 'radio');
    await press(/STEMI/, 'switch');

    await press('Save');

    expect(await screen.findByText(/Trauma II · STEMI/)).toBeVisible();
    expect(getWrites(server)[0]?.body).toMatchObject({
      lat: 44.1,
      lng: -123.2,
    });
  });

  test('invalid fields are explained and nothing is sent', async () => {
    const { server } = await fillNewHospital();
    await typeText('Phone', 'ask dispatch');
    await typeText(COORDINATES, '44.1');

    await press('Save');

    expect(await screen.findByText(/Enter one phone number/)).toBeVisible();
    expect(screen.getByText(/Enter both numbers/)).toBeVisible();
    expect(getWrites(server)).toEqual([]);
  });

  test('a position that the server refuses is explained', async () => {
    const { server } = await fillNewHospital();
    server.failRoute('POST /hospitals', 422, 'invalid_position');

    await press('Save');

    expect(await screen.findByText(/needs its minus sign/)).toBeVisible();
  });

  test('leaving a changed form asks first', async () => {
    await fillNewHospital();

    await press('Back');

    expect(await screen.findByText('Discard changes?')).toBeVisible();
  });

  test('a conflict keeps the typed text and shows the other value', async () => {
    await editDuringOtherSave({ ...alder, revision: 2, phone: '541-555-0150' });

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('541-555-0199');
    expect(screen.getByText(/Phone was set to “541-555-0150”/)).toBeVisible();
  });

  test('saving after a conflict keeps the changes of both admins', async () => {
    const server = await editDuringOtherSave({
      ...alder,
      revision: 2,
      burn: true,
    });

    await press('Save');

    expect(getWrites(server)[1]?.body).toMatchObject({
      revision: 2,
      burn: true,
      phone: '541-555-0199',
    });
  });

  test('a diversion is sent with its note and duration', async () => {
    const { server } = await openAdminHospitals(alder);
    server.route('PUT /hospitals/:id/diversion', () => ({
      ...alder,
      diversionExpiresAt: new Date(Date.now() + 3_600_000).toISOString(),
    }));
    await press(/^Alder/);
    await press('Start diversion');
    await typeText('Note for crews', 'CT down');
    await press('4 h', 'radio');

    await press('Send to crews');

    expect(await screen.findByText(/On diversion until/)).toBeVisible();
    expect(getWrites(server)[0]?.body).toEqual({
      revision: 1,
      note: 'CT down',
      durationMinutes: 240,
    });
  });

  test('an unsent diversion note survives closing its sheet', async () => {
    await openAdminHospitals(alder);
    await press(/^Alder/);
    await press('Start diversion');
    await typeText('Note for crews', 'CT down');

    await press('Close');
    await press('Start diversion');

    expect(screen.getByLabelText('Note for crews')).toHaveDisplayValue(
      'CT down',
    );
  });

  test('a deletion removes the hospital after a confirmation', async () => {
    const { server } = await openAdminHospitals(alder);
    server.route('DELETE /hospitals/:id', () =>
      server.unpublish('hospital', alder.id),
    );
    await press(/^Alder/);

    await press('Delete hospital');
    await answerDialog('Delete');

    expect(await screen.findByText('No hospitals yet')).toBeVisible();
  });
});

describe('CSV import', () => {
  const report: HospitalImportReport = {
    createdCount: 1,
    updatedCount: 0,
    unchangedCount: 0,
    errorCount: 1,
    warningCount: 0,
    changes: [{ rowNumber: 2, action: 'create', title: 'Cedar', detail: '' }],
    errors: [{ rowNumber: 3, message: 'Latitude is empty.' }],
    warnings: [],
    ignoredHeaders: [],
    states: [
      { name: 'Idaho', rowCount: 1 },
      { name: 'Oregon', rowCount: 1 },
    ],
    counties: [],
    groups: [{ group: 'psychiatric', rowCount: 4, isIncluded: false }],
  };

  async function chooseFile(handler: () => unknown, size?: number) {
    const { server, device } = await openAdminHospitals();
    server.route('POST /hospitals/import', handler);
    device.documents.selectNext({ name: 'a.csv', mimeType: 'text/csv', size });
    await press('Import hospitals');
    await press('Choose a CSV file');
    return server;
  }

  test('previews errors by row without confirming', async () => {
    const server = await chooseFile(() => report);

    expect(await screen.findByText('Row 3')).toBeVisible();
    expect(getWrites(server).map(({ query }) => query)).toEqual([
      { confirm: 'false' },
    ]);
  });

  test('confirms with the chosen state and groups', async () => {
    const server = await chooseFile(() => report);
    await press('State, All states');
    await press('Oregon (1)', 'checkbox');
    await press('Psychiatric (4)', 'switch');
    await screen.findByText('Import 1 change');

    await press('Import 1 change');

    expect(getWrites(server).at(-1)?.query).toEqual({
      state: 'Oregon',
      include: 'psychiatric',
      confirm: 'true',
    });
  });

  test('shows why the server cannot read the file', async () => {
    await chooseFile(() => {
      throw new HttpError(422, 'invalid_csv', 'The file is empty.');
    });

    expect(await screen.findByText('The file is empty.')).toBeVisible();
  });

  test('refuses an oversized file without uploading it', async () => {
    const server = await chooseFile(() => report, 11 * 1024 * 1024);

    expect(await screen.findByText(/larger than 10 MB/)).toBeVisible();
    expect(getWrites(server)).toEqual([]);
  });

  test('shares the template', async () => {
    const { server, device } = await openAdminHospitals();
    server.route('GET /hospitals/import/template', () => ({
      fileName: 'hospitals.csv',
      text: 'Name',
    }));
    await press('Import hospitals');

    await press('Get the template');

    expect(device.files.sharedFiles).toEqual([
      { name: 'hospitals.csv', content: 'Name', mimeType: 'text/csv' },
    ]);
  });
});
