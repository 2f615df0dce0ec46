import { screen } from '@testing-library/react-native';

import { createJob, createShift } from '../../factories/shifts';
import { answerDialog, press, typeText } from '../../support/actions';
import { renderApp } from '../../support/renderApp';
import { runInTimeZone } from '../../support/timeZone';
import {
  createServerWith,
  listSavedBodies,
  pickDate,
} from '../../support/userRecords';

const TODAY = '2027-01-11';

runInTimeZone('America/Chicago');

beforeEach(() => {
  jest.useFakeTimers({
    now: Date.parse(`${TODAY}T12:00:00-06:00`),
    advanceTimers: true,
    doNotFake: ['setTimeout', 'clearTimeout', 'setImmediate', 'nextTick'],
  });
});
afterEach(() => jest.useRealTimers());

async function openShifts(records = {}) {
  const app = await renderApp({ server: createServerWith(records) });
  await press(/^Shifts/);
  return app;
}

function createShifts(days: number[], hours: number, overrides = {}) {
  return days.map((day) =>
    createShift(`2027-01-${String(day).padStart(2, '0')}`, hours, overrides),
  );
}

async function expectGross(amount: string) {
  await press('Pay', 'radio');
  expect(screen.getByLabelText(`Estimated gross, ${amount}`)).toBeOnTheScreen();
}

describe('Calendar', () => {
  it('marks both days of a 48-hour shift', async () => {
    await openShifts({ shift: createShifts([14], 48) });

    const dutyDays = screen.getAllByRole('button', { name: /, 1 shift$/ });
    expect(dutyDays.map((day) => day.props.accessibilityLabel)).toEqual([
      'Thursday, January 14, 1 shift',
      'Friday, January 15, 1 shift',
    ]);
  });

  it('says when a day off begins after an overnight shift', async () => {
    await openShifts({ shift: createShifts([10], 24) });

    expect(
      screen.getByText('After your shift ends at 07:00'),
    ).toBeOnTheScreen();
  });
});

describe('Shift edit', () => {
  async function startNewShift(records = {}) {
    const app = await openShifts(records);
    await press('Add shift');
    await typeText('Pay rate', '30');
    return app;
  }

  it('saves a shift that crosses midnight', async () => {
    const { server } = await startNewShift();
    await pickDate('Start time', '19:00');
    await press('Set length to 12 hours');
    await typeText('Unpaid break', '30');
    await press('Save');

    expect(listSavedBodies(server, 'shift')).toMatchObject([
      {
        start: '2027-01-12T01:00:00.000Z',
        end: '2027-01-12T13:00:00.000Z',
        breakMinutes: 30,
        rate: 30,
      },
    ]);
  });

  it('shows 23 paid hours for the tour on which the clocks go forward', async () => {
    await startNewShift();
    await pickDate('Start date', '2027-03-13');
    await press('Set length to 24 hours');

    expect(screen.getByText('23 h paid')).toBeOnTheScreen();
  });

  it('rejects an end at the start', async () => {
    const { server } = await startNewShift();
    await pickDate('End time', '07:00');
    await press('Save');

    expect(screen.getByText(/end must be after the start/)).toBeOnTheScreen();
    expect(listSavedBodies(server, 'shift')).toEqual([]);
  });

  it('rejects a break as long as the shift', async () => {
    await startNewShift();
    await typeText('Unpaid break', '720');
    await press('Save');

    expect(screen.getByText(/break must be shorter/)).toBeOnTheScreen();
  });

  it('warns of an overlap, saves it and flags it in the summary', async () => {
    await startNewShift({ shift: [createShift(TODAY, 12)] });
    expect(screen.getByText('Overlaps another shift')).toBeOnTheScreen();

    await press('Save');
    await press('Pay', 'radio');

    expect(screen.getByText('2 shifts overlap')).toBeOnTheScreen();
  });

  it('keeps the form when the device cannot store the shift', async () => {
    const { device } = await startNewShift();
    device.storage.isFull = true;
    await press('Save');

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Pay rate')).toHaveDisplayValue('30');
  });

  it('deletes a rotation from the opened shift on', async () => {
    const rotationId = crypto.randomUUID();
    await openShifts({ shift: createShifts([8, 11, 14], 24, { rotationId }) });
    await press(/^Mon, Jan 11, 07:00/);
    await press('Delete rest of rotation');
    await answerDialog('Delete');

    expect(screen.getByText('1 shift · 24 h')).toBeOnTheScreen();
  });
});

describe('Rotation', () => {
  async function fillRotation(records = {}) {
    await openShifts(records);
    await press('Fill a rotation');
    await pickDate('Repeat through', '2027-01-20');
    await typeText('Pay rate', '25');
  }

  it('adds only the shifts that are not on the calendar yet', async () => {
    await fillRotation({ shift: [createShift(TODAY, 24)] });
    await press('Add 3 shifts');

    expect(screen.getByText('4 shifts · 96 h')).toBeOnTheScreen();
  });

  it('removes the added shifts on undo', async () => {
    await fillRotation();
    await press('Add 4 shifts');
    await press('Undo');

    expect(screen.getByText('No shifts yet')).toBeOnTheScreen();
  });

  it('rejects more than a year', async () => {
    await fillRotation();
    await pickDate('Repeat through', '2028-03-01');
    await press(/^Add \d+ shifts/);

    expect(screen.getByText(/one year at most/)).toBeOnTheScreen();
  });
});

describe('Pay', () => {
  it('totals two jobs, each with its own overtime', async () => {
    const job = createJob();
    const shift = [
      ...createShifts([10, 11, 12, 13], 12, { rate: 25 }),
      ...createShifts([14], 12, { rate: 32, jobId: job.id }),
    ];
    await openShifts({ shift, job: [job] });

    await expectGross('$1,684.00');
  });

  it('combines two weeks after the pay period is changed', async () => {
    const shift = createShifts([11, 12, 13, 14, 18, 19, 20, 21], 10);
    await openShifts({ shift });
    await press('Pay settings');
    await press('Every 2 weeks', 'radio');
    await press('Save');

    await expectGross('$2,400.00');
  });

  it('shows the gross of a 28-day overtime period', async () => {
    const days = [3, 6, 9, 12, 15, 18, 21, 24, 27];
    await openShifts({ shift: createShifts(days, 24, { rate: 25 }) });
    await press('Pay settings');
    await typeText('Counted over', '28');
    await press('Use the 7(k) limit of 212 hours');
    await pickDate('First day of any overtime period', '2027-01-03');
    await press('Save');
    await press('Pay', 'radio');

    expect(screen.getByText('$5,450.00')).toBeOnTheScreen();
  });

  it('applies a raise to upcoming shifts only', async () => {
    await openShifts({
      shift: createShifts([10, 12], 10),
      paySettings: [createJob({ rate: 30 })],
    });
    await press('Pay settings');
    await typeText('Usual pay rate', '32');
    await press('Save');
    await answerDialog('Update');

    await expectGross('$620.00');
  });
});

describe('Jobs', () => {
  it('fills in the rate of the chosen job', async () => {
    await openShifts({ job: [createJob({ rate: 34 })] });
    await press('Add shift');
    await press('Valley Transport', 'checkbox');

    expect(screen.getByLabelText('Pay rate')).toHaveDisplayValue('34');
  });

  it('deletes a job with its shifts', async () => {
    const job = createJob();
    const shift = createShifts([11], 12, { jobId: job.id });
    await openShifts({ shift, job: [job] });
    await press('Pay settings');
    await press(/^Valley Transport/);
    await press('Delete job');
    await answerDialog('Delete');
    await press('Back');

    expect(screen.getByText('No shifts yet')).toBeOnTheScreen();
  });
});
