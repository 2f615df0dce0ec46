import dayjs from 'dayjs';

import type { Capabilities, Hospital } from '../../domain/hospitals/types';
import { i18n } from '../../localization/i18n';

const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V'];

export const TRAUMA_LEVELS = [1, 2, 3, 4, 5];

/** In display order. */
export const CAPABILITY_NAMES = [
  'traumaLevel',
  'stemi',
  'strokeLevel',
  'pediatric',
  'pediatricTraumaLevel',
  'burn',
  'ob',
  'helipad',
] as const satisfies (keyof Capabilities)[];

export function formatTraumaLevel(level: number | null): string {
  return level === null
    ? i18n.t('hospitals.none')
    : `${i18n.t('hospitals.level')} ${ROMAN_NUMERALS[level - 1]}`;
}

/** Such as "Trauma II" or "STEMI"; null when `capabilities` lacks it. */
export function formatCapability(
  capabilities: Capabilities,
  name: keyof Capabilities,
): string | null {
  const value = capabilities[name];
  if (!value || value === 'none') {
    return null;
  }
  if (typeof value === 'string') {
    return i18n.t(`hospitals.strokeLevels.${value}`);
  }
  const label = i18n.t(`hospitals.capabilities.${name}`);
  return value === true ? label : `${label} ${ROMAN_NUMERALS[value - 1]}`;
}

export function formatCapabilities(capabilities: Capabilities): string[] {
  return CAPABILITY_NAMES.flatMap(
    (name) => formatCapability(capabilities, name) ?? [],
  );
}

/** What sets the hospital apart from an open receiving hospital. */
export function formatRestrictions(hospital: Hospital): string[] {
  const { facilityKind, openingStatus } = hospital;
  return [
    ...(facilityKind === 'acuteCare'
      ? []
      : [i18n.t(`hospitals.facilityKinds.${facilityKind}`)]),
    ...(openingStatus === 'open'
      ? []
      : [i18n.t(`hospitals.openingStatuses.${openingStatus}`)]),
  ];
}

export function formatDiversion(hospital: Hospital, nowMs: number): string {
  const expiry = dayjs(hospital.diversionExpiresAt);
  const time = expiry.format(
    expiry.isSame(nowMs, 'day') ? 'HH:mm' : 'ddd HH:mm',
  );
  return i18n.t('hospitals.diversion.until', { time });
}
