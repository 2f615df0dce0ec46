const DAY_MS = 24 * 60 * 60 * 1000;
const GRACE_PERIOD_MS = 7 * DAY_MS;

export interface KnownEntitlement {
  trialEndsAt: string;
  /** Null without an active subscription. */
  paidThroughAt: string | null;
}

/** `grace` follows a paid period whose renewal has not been confirmed. */
export type Access =
  | { state: 'active' | 'expired' }
  | { state: 'trial' | 'grace'; dayCount: number };

export function resolveAccess(
  { trialEndsAt, paidThroughAt }: KnownEntitlement,
  nowMs: number,
): Access {
  const getDayCount = (endMs: number) => Math.ceil((endMs - nowMs) / DAY_MS);
  const paidThroughMs =
    paidThroughAt === null ? -Infinity : Date.parse(paidThroughAt);
  const trialEndMs = Date.parse(trialEndsAt);
  if (nowMs < paidThroughMs) {
    return { state: 'active' };
  }
  if (nowMs < paidThroughMs + GRACE_PERIOD_MS) {
    return {
      state: 'grace',
      dayCount: getDayCount(paidThroughMs + GRACE_PERIOD_MS),
    };
  }
  return nowMs < trialEndMs
    ? { state: 'trial', dayCount: getDayCount(trialEndMs) }
    : { state: 'expired' };
}
