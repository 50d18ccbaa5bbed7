import { z } from 'zod';

const HOUR = 3_600_000;
const KEPT_FOR = 7 * 24 * HOUR;
// Google Play gives up on an unpaid purchase after three days, and the App Store sooner.
const PENDING_FOR = 3 * 24 * HOUR;
// Phones correct their own clocks, and that must not cost anyone Pro.
const CLOCK_SLACK = HOUR;

const instant = z.iso.datetime().nullable();

/**
 * `verifiedAt` is the store's last answer, and `askedAt` the latest time at which it was asked.
 * `pendingAt` is when a purchase began to wait for approval or payment.
 */
export const entitlementSchema = z.object({
  pro: z.boolean(),
  verifiedAt: instant,
  askedAt: instant,
  pendingAt: instant,
  accountId: z.null(),
});

export const NO_ENTITLEMENT = {
  pro: false,
  verifiedAt: null,
  askedAt: null,
  pendingAt: null,
  accountId: null,
};

export function verified({ pendingAt }, pro, now) {
  const at = new Date(now).toISOString();
  return { ...NO_ENTITLEMENT, pro, verifiedAt: at, askedAt: at, pendingAt: pro ? null : pendingAt };
}

export const pending = (entitlement, now) => ({
  ...entitlement,
  pendingAt: new Date(now).toISOString(),
});

/** `askedAt` never moves back, so setting the clock back gives no extra time. */
export const unanswered = (entitlement, now) =>
  Date.parse(entitlement.askedAt) >= now
    ? entitlement
    : { ...entitlement, askedAt: new Date(now).toISOString() };

/** 'free', 'pending', 'active', or 'lapsed' for a purchase that the store has to confirm again. */
export function standingOf({ pro, verifiedAt, askedAt, pendingAt }, now) {
  if (!pro) return now - Date.parse(pendingAt) < PENDING_FOR ? 'pending' : 'free';
  const latest = Math.max(now, Date.parse(askedAt));
  const clockSound = latest - now <= CLOCK_SLACK;
  return clockSound && latest - Date.parse(verifiedAt) <= KEPT_FOR ? 'active' : 'lapsed';
}
