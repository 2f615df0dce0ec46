import type { CeRequirement } from './progress';

export const NREMT_LEVELS = ['emr', 'emt', 'aemt', 'paramedic'] as const;

export type NremtLevel = (typeof NREMT_LEVELS)[number];

/**
 * The National Continued Competency Program. The topics add up to the national
 * component. Their hours are from a secondary source, so the user is asked to
 * check them.
 */
const TOPIC_HOURS: Record<NremtLevel, Record<string, number>> = {
  emr: { Airway: 1.5, Cardiology: 2, Trauma: 1, Medical: 2.5, Operations: 1 },
  emt: { Airway: 4, Cardiology: 5, Trauma: 3, Medical: 6, Operations: 2 },
  aemt: { Airway: 5, Cardiology: 6, Trauma: 4, Medical: 7, Operations: 3 },
  paramedic: { Airway: 6, Cardiology: 7, Trauma: 5, Medical: 8, Operations: 4 },
};

const FLEXIBLE_HOURS: Record<NremtLevel, Record<string, number>> = {
  emr: { Local: 4, Individual: 4 },
  emt: { Local: 10, Individual: 10 },
  aemt: { Local: 12.5, Individual: 12.5 },
  paramedic: { Local: 15, Individual: 15 },
};

function toRequirements(
  hoursByCategory: Record<string, number>,
  isFlexible: boolean,
): CeRequirement[] {
  return Object.entries(hoursByCategory).map(([category, hours]) => ({
    category,
    hours,
    isFlexible,
  }));
}

export function getNremtRequirements(level: NremtLevel): CeRequirement[] {
  return [
    ...toRequirements(TOPIC_HOURS[level], false),
    ...toRequirements(FLEXIBLE_HOURS[level], true),
  ];
}
