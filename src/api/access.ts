import { differenceInMilliseconds, hoursToMilliseconds } from 'date-fns';
import { z } from 'zod';

export const entitlementSchema = z.object({
  status: z.enum(['none', 'trial', 'month', 'unlimited', 'expired']),
  expiresAt: z.iso.datetime().optional(),
  trialUsed: z.boolean(),
  lastVerifiedAt: z.iso.datetime(),
  /** What ran out, when the status is `expired`. */
  expiredPlan: z.enum(['trial', 'month']).optional(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type Plan = 'month' | 'unlimited';

/** A refusal rejects with an Error whose message is fit to show. */
export interface AccessService {
  getEntitlement(): Promise<Entitlement>;
  startTrial(): Promise<Entitlement>;
  buy(plan: Plan): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}

export type AccessLevel = 'none' | 'active' | 'expired' | 'unverified';

const OFFLINE_GRACE_MS = hoursToMilliseconds(72);
const RENEWAL_NOTICE_MS = hoursToMilliseconds(72);

/** Infinity for an entitlement with no end. */
export function getRemainingMs(entitlement: Entitlement, now: Date): number {
  return entitlement.expiresAt ? differenceInMilliseconds(entitlement.expiresAt, now) : Infinity;
}

export function getAccessLevel(entitlement: Entitlement, now: Date): AccessLevel {
  if (entitlement.status === 'none' || entitlement.status === 'expired') return entitlement.status;
  if (entitlement.status === 'unlimited') {
    return differenceInMilliseconds(now, entitlement.lastVerifiedAt) > OFFLINE_GRACE_MS
      ? 'unverified'
      : 'active';
  }
  return getRemainingMs(entitlement, now) > 0 ? 'active' : 'expired';
}

/** When to ask whether to buy another month. */
export function getRenewalStage(entitlement: Entitlement, now: Date): 'ending' | 'ended' | null {
  if (entitlement.status === 'expired') return entitlement.expiredPlan === 'month' ? 'ended' : null;
  const remainingMs = getRemainingMs(entitlement, now);
  if (entitlement.status !== 'month' || remainingMs > RENEWAL_NOTICE_MS) return null;
  return remainingMs > 0 ? 'ending' : 'ended';
}
