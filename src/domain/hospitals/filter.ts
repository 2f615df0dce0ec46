import { STROKE_LEVELS } from './types';
import type { Capabilities, StrokeLevel } from './types';

/** The least that a hospital must offer. A level means "this level or better". */
export type CapabilityFilter = Capabilities;

export const EMPTY_FILTER: CapabilityFilter = {
  traumaLevel: null,
  pediatricTraumaLevel: null,
  strokeLevel: 'none',
  stemi: false,
  pediatric: false,
  burn: false,
  ob: false,
  helipad: false,
};

function meetsTraumaLevel(level: number | null, required: number | null) {
  return required === null || (level !== null && level <= required);
}

function meetsStrokeLevel(level: StrokeLevel, required: StrokeLevel) {
  return (
    required === 'none' ||
    STROKE_LEVELS.indexOf(level) >= STROKE_LEVELS.indexOf(required)
  );
}

export function matchesFilter(
  hospital: Capabilities,
  filter: CapabilityFilter,
): boolean {
  return (
    (!filter.stemi || hospital.stemi) &&
    (!filter.burn || hospital.burn) &&
    (!filter.ob || hospital.ob) &&
    (!filter.helipad || hospital.helipad) &&
    (!filter.pediatric ||
      hospital.pediatric ||
      hospital.pediatricTraumaLevel !== null) &&
    meetsTraumaLevel(hospital.traumaLevel, filter.traumaLevel) &&
    meetsTraumaLevel(
      hospital.pediatricTraumaLevel,
      filter.pediatricTraumaLevel,
    ) &&
    meetsStrokeLevel(hospital.strokeLevel, filter.strokeLevel)
  );
}

export function isFilterActive(filter: CapabilityFilter): boolean {
  return !matchesFilter(EMPTY_FILTER, filter);
}
