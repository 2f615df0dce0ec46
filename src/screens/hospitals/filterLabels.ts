import {
  type CapabilityFilter,
  EMPTY_FILTER,
} from '../../domain/hospitals/filter';
import { STROKE_LEVELS } from '../../domain/hospitals/types';
import { i18n } from '../../localization/i18n';
import {
  CAPABILITY_NAMES,
  formatCapability,
  TRAUMA_LEVELS,
} from '../shared/hospitalLabels';

export type LevelName = 'traumaLevel' | 'pediatricTraumaLevel' | 'strokeLevel';

export function isLevelName(name: keyof CapabilityFilter): name is LevelName {
  return typeof EMPTY_FILTER[name] !== 'boolean';
}

/** Such as "Trauma II or better"; null when `filter` does not require `name`. */
export function formatRequirement(
  filter: CapabilityFilter,
  name: keyof CapabilityFilter,
): string | null {
  const label = formatCapability(filter, name);
  const isHighestLevel = filter[name] === 1 || filter[name] === 'comprehensive';
  return label && isLevelName(name) && !isHighestLevel
    ? i18n.t('hospitals.filter.orBetter', { label })
    : label;
}

export function formatFilter(filter: CapabilityFilter): string {
  return CAPABILITY_NAMES.flatMap(
    (name) => formatRequirement(filter, name) ?? [],
  ).join(' · ');
}

/** From the highest level to "Any". */
export function getLevelOptions(name: LevelName) {
  const levels: CapabilityFilter[LevelName][] =
    name === 'strokeLevel'
      ? [...STROKE_LEVELS].reverse()
      : [...TRAUMA_LEVELS, null];
  return levels.map((value) => ({
    value,
    label:
      formatRequirement({ ...EMPTY_FILTER, [name]: value }, name) ??
      i18n.t('hospitals.filter.any'),
  }));
}
