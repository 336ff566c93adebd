import { addHours, addMilliseconds, differenceInMilliseconds, isAfter, max } from 'date-fns';
import { z } from 'zod';

import { type AccessService, type Entitlement, entitlementSchema, type Plan } from '@/api/access';
import type { SecureStorage } from '@/api/services';
import { decodeRecord, encodeRecord } from '@/api/storage/record-format';

const STORAGE_KEY = 'entitlement';
// In hours, so that a change of daylight saving time does not change them.
const TRIAL_HOURS = 3 * 24;
const MONTH_HOURS = 30 * 24;

const recordSchema = z.object({ entitlement: entitlementSchema, savedAt: z.iso.datetime() });

/** Grants access by the device's clock, and charges nothing. */
export class LocalAccessService implements AccessService {
  private lastUpdate: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: SecureStorage,
    private readonly isOnline: () => Promise<boolean>,
  ) {}

  getEntitlement(): Promise<Entitlement> {
    return this.updateEntitlement((entitlement) => entitlement);
  }

  startTrial(): Promise<Entitlement> {
    return this.updateEntitlement((entitlement, now) => {
      if (entitlement.trialUsed) throw new Error('The free trial has already been used.');
      if (entitlement.status === 'month' || entitlement.status === 'unlimited')
        throw new Error('You already have access.');
      const expiresAt = addHours(now, TRIAL_HOURS).toISOString();
      return { status: 'trial', expiresAt, trialUsed: true, lastVerifiedAt: now.toISOString() };
    });
  }

  buy(plan: Plan): Promise<Entitlement> {
    return this.updateEntitlement(({ status, expiresAt, trialUsed }, now) => {
      if (status === 'unlimited') throw new Error('You already have unlimited access.');
      const monthEnd = addHours(max([now, expiresAt ?? now]), MONTH_HOURS).toISOString();
      return {
        status: plan,
        expiresAt: plan === 'month' ? monthEnd : undefined,
        trialUsed,
        lastVerifiedAt: now.toISOString(),
      };
    });
  }

  async restore(): Promise<Entitlement> {
    if (!(await this.isOnline())) throw new Error('Connect to the internet to restore purchases.');
    const entitlement = await this.getEntitlement();
    if (entitlement.status === 'none' || entitlement.status === 'expired')
      throw new Error('There is nothing to restore.');
    return entitlement;
  }

  /** Updates run one after another, so that a check cannot write back what it read before a purchase. */
  private updateEntitlement(
    change: (entitlement: Entitlement, now: Date) => Entitlement,
  ): Promise<Entitlement> {
    const update = Promise.allSettled([this.lastUpdate]).then(async () => {
      const now = new Date();
      const entitlement = change(await this.readEntitlement(now), now);
      await this.storage.setItem(STORAGE_KEY, encodeRecord({ entitlement, savedAt: now.toISOString() }));
      return entitlement;
    });
    this.lastUpdate = update;
    return update;
  }

  private async readEntitlement(now: Date): Promise<Entitlement> {
    const text = await this.storage.getItem(STORAGE_KEY);
    if (text === null) return { status: 'none', trialUsed: false, lastVerifiedAt: now.toISOString() };
    const { entitlement, savedAt } = decodeRecord(text, recordSchema);

    // When the clock has been set back, the dates go back with it, so that no time is gained.
    const clockShiftMs = Math.min(0, differenceInMilliseconds(now, savedAt));
    const shiftDate = (date: string): string => addMilliseconds(date, clockShiftMs).toISOString();
    const expiresAt = entitlement.expiresAt && shiftDate(entitlement.expiresAt);
    const lastVerifiedAt = (await this.isOnline())
      ? now.toISOString()
      : shiftDate(entitlement.lastVerifiedAt);

    const { status } = entitlement;
    const current = { ...entitlement, expiresAt, lastVerifiedAt };
    const hasEnded = (status === 'trial' || status === 'month') && !isAfter(expiresAt ?? now, now);
    return hasEnded ? { ...current, status: 'expired', expiredPlan: status } : current;
  }
}
