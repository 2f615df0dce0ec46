export interface CeRequirement {
  category: string;
  hours: number;
  /** Whether surplus hours of other categories count toward it. */
  isFlexible: boolean;
}

export interface RequirementProgress extends CeRequirement {
  countedHours: number;
}

export interface CeProgress {
  loggedHours: number;
  /** The part of `loggedHours` that meets a requirement. */
  countedHours: number;
  requiredHours: number;
  requirements: RequirementProgress[];
}

interface LoggedHours {
  category: string;
  hours: number;
}

/** Sums to the hundredth, so that 0.1 and 0.2 hours meet a requirement of 0.3. */
export function roundHours(hours: number): number {
  return Math.round(hours * 100) / 100;
}

export function sumHours(items: readonly { hours: number }[]): number {
  return roundHours(items.reduce((total, item) => total + item.hours, 0));
}

export function normalizeCategory(category: string): string {
  return category.trim().toLowerCase();
}

/**
 * Hours count toward their own category first. The surplus then fills the
 * flexible requirements in order, and last any required hours that no
 * requirement lists. It never fills another topic.
 */
export function calculateProgress(
  certification: {
    requiredCeHours: number;
    requirements: readonly CeRequirement[];
  },
  entries: readonly LoggedHours[],
): CeProgress {
  const loggedHours = sumHours(entries);
  let surplusHours = loggedHours;
  function takeSurplus(maxHours: number): number {
    const hours = Math.min(surplusHours, maxHours);
    surplusHours = roundHours(surplusHours - hours);
    return hours;
  }

  const requirements = certification.requirements.map((requirement) => {
    const category = normalizeCategory(requirement.category);
    const ownHours = sumHours(
      entries.filter((entry) => normalizeCategory(entry.category) === category),
    );
    const countedHours = takeSurplus(Math.min(ownHours, requirement.hours));
    return { ...requirement, countedHours };
  });
  for (const requirement of requirements.filter((item) => item.isFlexible)) {
    const { hours, countedHours } = requirement;
    requirement.countedHours = roundHours(
      countedHours + takeSurplus(hours - countedHours),
    );
  }

  const listedHours = sumHours(requirements);
  const requiredHours = Math.max(certification.requiredCeHours, listedHours);
  takeSurplus(requiredHours - listedHours);
  const countedHours = roundHours(loggedHours - surplusHours);
  return { loggedHours, countedHours, requiredHours, requirements };
}
