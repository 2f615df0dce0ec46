import { randomUUID } from 'node:crypto';

import {
  addDays,
  getLocalDate,
  toLocalInstant,
} from '../../src/domain/calendarDate';
import { DEFAULT_REMINDER_DAYS } from '../../src/domain/certifications/expiry';
import { DEFAULT_JOB_SETTINGS } from '../../src/domain/pay/jobs';
import type { RecordOf } from '../../src/services/sync/recordTypes';

const MS_PER_HOUR = 3_600_000;

function createIdentity() {
  return { id: randomUUID(), updatedAt: '2020-01-01T00:00:00.000Z' };
}

export function getDateFromToday(dayOffset: number): string {
  return addDays(getLocalDate(new Date(Date.now())), dayOffset);
}

/** A shift that starts at 07:00 local time on `date`. */
export function createShift(
  date: string,
  hours: number,
  overrides: Partial<RecordOf<'shift'>> = {},
): RecordOf<'shift'> {
  const start = toLocalInstant(date, '07:00');
  return {
    ...createIdentity(),
    start: start.toISOString(),
    end: new Date(start.getTime() + hours * MS_PER_HOUR).toISOString(),
    breakMinutes: 0,
    rate: 30,
    note: '',
    jobId: null,
    rotationId: null,
    ...overrides,
  };
}

export function createJob(
  overrides: Partial<RecordOf<'job'>> = {},
): RecordOf<'job'> {
  return {
    ...createIdentity(),
    ...DEFAULT_JOB_SETTINGS,
    name: 'Valley Transport',
    ...overrides,
  };
}

export function createCertification(
  overrides: Partial<RecordOf<'certification'>> = {},
): RecordOf<'certification'> {
  return {
    ...createIdentity(),
    name: 'ACLS',
    issuer: '',
    number: '',
    issuedOn: getDateFromToday(-530),
    expiresOn: getDateFromToday(200),
    requiredCeHours: 0,
    reminderDays: DEFAULT_REMINDER_DAYS,
    template: null,
    requirements: [],
    previousCycles: [],
    ...overrides,
  };
}

export function createCeEntry(
  certificationId: string,
  overrides: Partial<RecordOf<'ceEntry'>> = {},
): RecordOf<'ceEntry'> {
  return {
    ...createIdentity(),
    certificationId,
    course: '12-lead review',
    hours: 2,
    category: 'Cardiology',
    date: getDateFromToday(-1),
    cycleIndex: 0,
    attachmentUri: null,
    attachmentName: '',
    attachmentType: '',
    ...overrides,
  };
}
