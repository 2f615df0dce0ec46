import { act, screen, waitFor } from '@testing-library/react-native';

import { getNremtRequirements } from '../../../src/domain/certifications/templates';
import type { ReminderPermission } from '../../../src/services/device/reminders';
import {
  createCeEntry,
  createCertification,
  getDateFromToday,
} from '../../factories/shifts';
import { addAttachmentRoutes } from '../../inMemoryServer/attachmentRoutes';
import { answerDialog, press, typeText } from '../../support/actions';
import { createDevice } from '../../support/device';
import { renderApp } from '../../support/renderApp';
import {
  createServerWith,
  listSavedBodies,
  pickDate,
} from '../../support/userRecords';

const ACLS = createCertification();
const REGISTRY = createCertification({
  name: 'NREMT',
  template: 'paramedic',
  requiredCeHours: 60,
  requirements: getNremtRequirements('paramedic'),
});

async function openCertifications(
  records = {},
  permission: ReminderPermission = 'granted',
) {
  const server = createServerWith(records);
  const uploads = addAttachmentRoutes(server);
  const device = createDevice(server);
  device.reminders.permission = permission;
  const app = await renderApp({ server, device });
  await press(/^Certifications/);
  return { ...app, uploads };
}

describe('Certification edit', () => {
  it('saves an NREMT template with edited hours', async () => {
    const { server } = await openCertifications();
    await press('Add certification');
    await press('EMT', 'checkbox');
    await typeText('Airway', '5,5');
    await pickDate('Expires', getDateFromToday(400));
    await press('Save');

    expect(listSavedBodies(server, 'certification')).toMatchObject([
      { name: 'NREMT EMT', requiredCeHours: 41.5 },
    ]);
  });

  it('rejects an expiry before the issue date', async () => {
    await openCertifications();
    await press('Add certification');
    await pickDate('Issued', '2027-02-01');
    await pickDate('Expires', '2027-01-31');
    await press('Save');

    expect(screen.getByText(/can’t be before the issue/)).toBeOnTheScreen();
  });
});

describe('CE log', () => {
  it('counts sixty cardiology hours as 37 of 60', async () => {
    await openCertifications({ certification: [REGISTRY] });
    await press(/^NREMT/);
    await press('Log a course');
    await typeText('Course', 'Cardiology week');
    await typeText('Hours', '60');
    await press('Cardiology', 'checkbox');
    await press('Save');

    expect(screen.getByText('37 of 60 h')).toBeOnTheScreen();
  });

  it('does not count a course from before the cycle', async () => {
    const entry = createCeEntry(REGISTRY.id, { date: getDateFromToday(-600) });
    await openCertifications({ certification: [REGISTRY], ceEntry: [entry] });
    await press(/^NREMT/);

    expect(screen.getByText('0 of 60 h')).toBeOnTheScreen();
    expect(screen.getByText(/Before this cycle/)).toBeOnTheScreen();
  });

  it('starts from zero on renewal and keeps the entries of the old cycle', async () => {
    const ceEntry = [createCeEntry(REGISTRY.id)];
    await openCertifications({ certification: [REGISTRY], ceEntry });
    await press(/^NREMT/);
    await press('Renew');
    await press('Start new cycle');
    expect(screen.getByText('0 of 60 h')).toBeOnTheScreen();

    await press(/^Through/, 'checkbox');

    expect(screen.getByText('12-lead review')).toBeOnTheScreen();
  });
});

describe('Reminders', () => {
  it('schedules each reminder once across launches', async () => {
    const app = await openCertifications({ certification: [ACLS] });
    await app.restart();

    expect([...app.device.reminders.scheduled.values()]).toMatchObject([
      { title: 'ACLS expires in 60 days' },
      { title: 'ACLS expires in 7 days' },
    ]);
  });

  it('follows a lead time that another device changed', async () => {
    const app = await openCertifications({ certification: [ACLS] });
    const { database, provider } = app.server;
    const edited = { ...ACLS, reminderDays: 7 };
    database.publish(provider.id, 'certification', ACLS.id, edited);
    await app.sync();

    await waitFor(() => expect(app.device.reminders.scheduled.size).toBe(1));
  });

  it('cancels the reminders of a deleted certification', async () => {
    const { device } = await openCertifications({ certification: [ACLS] });
    await press(/^ACLS/);
    await press('Edit certification');
    await press('Delete certification');
    await answerDialog('Delete');

    expect(screen.getByText('No certifications yet')).toBeOnTheScreen();
    expect(device.reminders.scheduled.size).toBe(0);
  });

  it('offers the phone settings when permission is denied', async () => {
    const app = await openCertifications({ certification: [ACLS] }, 'denied');
    await press('Open phone settings');

    expect(app.device.reminders.openSettings).toHaveBeenCalled();
  });

  it('opens the certification of a tapped reminder', async () => {
    const { device } = await openCertifications({ certification: [ACLS] });
    act(() => device.reminders.tapReminder(ACLS.id));

    expect(await screen.findByText('200 days left')).toBeOnTheScreen();
  });

  it('opens the certification of the reminder that launched the app', async () => {
    const server = createServerWith({ certification: [ACLS] });
    const device = createDevice(server);
    device.reminders.tapReminder(ACLS.id);
    await renderApp({ server, device });

    expect(await screen.findByText('200 days left')).toBeOnTheScreen();
  });
});

describe('Attachments', () => {
  const PDF = {
    name: 'Card.pdf',
    mimeType: 'application/pdf',
    content: '%PDF',
  };

  async function openEntry() {
    const ceEntry = [createCeEntry(ACLS.id)];
    const app = await openCertifications({ certification: [ACLS], ceEntry });
    await press(/^ACLS/);
    await press(/^12-lead review/);
    app.device.documents.selectNext(PDF);
    return app;
  }

  async function attachAndSave() {
    await press('Attach a file');
    await press('Save');
  }

  it('uploads a file that was attached offline before a restart', async () => {
    const app = await openEntry();
    await app.setOnline(false);
    await attachAndSave();
    await app.restart();
    expect(app.uploads.size).toBe(0);

    await app.setOnline(true);

    await waitFor(() => expect([...app.uploads.values()]).toEqual(['%PDF']));
  });

  it('retries an upload after a server failure', async () => {
    const { server } = await openEntry();
    server.failRoute('PUT /attachments/:id', 503, 'unavailable');
    await attachAndSave();
    const uploads = addAttachmentRoutes(server);

    await waitFor(() => expect(uploads.size).toBe(1), { timeout: 10_000 });
  });

  it('keeps a rejected file on the phone and says so', async () => {
    const { server, device } = await openEntry();
    server.failRoute('PUT /attachments/:id', 413, 'storage_full');
    await attachAndSave();
    await press(/^12-lead review/);
    await press('Open');

    expect(screen.getByText(/Only on this phone/)).toBeOnTheScreen();
    expect(device.files.sharedFiles).toMatchObject([{ content: '%PDF' }]);
  });

  it('opens the file on a second device', async () => {
    const { server } = await openEntry();
    await attachAndSave();
    screen.unmount();

    const { device } = await renderApp({ server });
    await press(/^Certifications/);
    await press(/^ACLS/);
    await press(/^12-lead review/);
    await press('Open');

    expect(device.files.sharedFiles).toMatchObject([{ content: '%PDF' }]);
  });

  it('does not upload a file that was removed while offline', async () => {
    const app = await openEntry();
    await app.setOnline(false);
    await attachAndSave();
    await press(/^12-lead review/);
    await press('Remove attachment');
    await press('Save');
    await app.setOnline(true);

    expect(app.uploads.size).toBe(0);
  });

  it('refuses a file over 20 MB', async () => {
    const { device } = await openEntry();
    device.documents.selectNext({ ...PDF, size: 21 * 1024 * 1024 });
    await press('Attach a file');

    expect(screen.getByText('That file is over 20 MB.')).toBeOnTheScreen();
  });
});
