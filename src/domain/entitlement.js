import { z } from 'zod';

const HOUR = 3_600_000;
const KEPT_FOR = 7 * 24 * HOUR;
// Phones correct their own clocks, and that must not cost anyone Pro.
const CLOCK_SLACK = HOUR;

const instant = z.iso.datetime().nullable();

/** `verifiedAt` is the store's last answer, and `askedAt` the latest time at which it was asked. */
export const entitlementSchema = z.object({
  pro: z.boolean(),
  verifiedAt: instant,
  askedAt: instant,
  accountId: z.null(),
});

export const NO_ENTITLEMENT = { pro: false, verifiedAt: null, askedAt: null, accountId: null };

export function verified(pro, now) {
  const at = new Date(now).toISOString();
  return { ...NO_ENTITLEMENT, pro, verifiedAt: at, askedAt: at };
}

/** `askedAt` never moves back, so setting the clock back wins no time. */
export const unanswered = (entitlement, now) =>
  Date.parse(entitlement.askedAt) >= now
    ? entitlement
    : { ...entitlement, askedAt: new Date(now).toISOString() };

/** 'free', 'active', or 'lapsed' for a purchase that the store has to confirm again. */
export function standingOf({ pro, verifiedAt, askedAt }, now) {
  if (!pro) return 'free';
  const latest = Math.max(now, Date.parse(askedAt));
  const clockSound = latest - now <= CLOCK_SLACK;
  return clockSound && latest - Date.parse(verifiedAt) <= KEPT_FOR ? 'active' : 'lapsed';
}
