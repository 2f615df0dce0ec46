import type { Coordinates } from './types';

const DEGREES = String.raw`([+-]?\d{1,3}[.,]\d+|[+-]?\d{1,3}(?![.,]?\d))\s*°?\s*`;
const PAIR_PATTERN = new RegExp(
  String.raw`^\(?${DEGREES}([NS])?[\s,;]+${DEGREES}([EW])?\)?$`,
  'i',
);

function toDegrees(digits = '', hemisphere = ''): number {
  const value = Number(digits.replace(',', '.'));
  return /[SW]/i.test(hemisphere) ? -Math.abs(value) : value;
}

/** Parses a pair of decimal degrees as maps apps copy it; null when it is invalid. */
export function parseCoordinates(text: string): Coordinates | null {
  const match = PAIR_PATTERN.exec(text.trim().replace(/[−–]/g, '-'));
  if (!match) {
    return null;
  }
  const lat = toDegrees(match[1], match[2]);
  const lng = toDegrees(match[3], match[4]);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
