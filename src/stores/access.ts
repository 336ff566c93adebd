import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';
import { create } from 'zustand';

import {
  type AccessLevel,
  type AccessService,
  type Entitlement,
  getAccessLevel,
  getRemainingMs,
  getRenewalStage,
  type Plan,
} from '@/api/access';
import { getServices } from '@/api/services';
import { logDiagnostic } from '@/utils/diagnostic-log';
import { getErrorMessage } from '@/utils/errors';

export type AccessChoice = 'trial' | Plan | 'restore';

export interface AccessState {
  entitlement: Entitlement | null;
  level: AccessLevel;
  remainingMs: number;
  renewalStage: ReturnType<typeof getRenewalStage>;
  pendingChoice: AccessChoice | null;
  error: string | null;
}

const CHECK_INTERVAL_MS = hoursToMilliseconds(24);
const CLOCK_INTERVAL_MS = minutesToMilliseconds(1);

export const useAccess = create<AccessState>(() => ({
  entitlement: null,
  level: 'none',
  remainingMs: 0,
  renewalStage: null,
  pendingChoice: null,
  error: null,
}));

let lastCheckTime = 0;
let clockTimer: ReturnType<typeof setTimeout> | undefined;

/** Asks the service. If that fails, the entitlement already known stands until it runs out. */
export async function checkAccess(): Promise<void> {
  lastCheckTime = Date.now();
  try {
    applyEntitlement((await getServices().access?.getEntitlement()) ?? null);
  } catch (error) {
    logDiagnostic(`The access check failed: ${getErrorMessage(error)}`);
    useAccess.setState({ error: 'Your access could not be checked. Try Restore purchases.' });
    applyEntitlement(useAccess.getState().entitlement);
  }
}

/** Resolves to whether the choice went through. A refusal is left in `error`. */
export async function chooseAccess(choice: AccessChoice): Promise<boolean> {
  useAccess.setState({ pendingChoice: choice, error: null });
  try {
    applyEntitlement(await requestEntitlement(getServices().access, choice));
    return true;
  } catch (error) {
    useAccess.setState({ error: getErrorMessage(error) });
    return false;
  } finally {
    useAccess.setState({ pendingChoice: null });
  }
}

export function stopAccessClock(): void {
  clearTimeout(clockTimer);
}

function requestEntitlement(service: AccessService | null, choice: AccessChoice): Promise<Entitlement> {
  if (!service) throw new Error("Purchases aren't set up in this build.");
  if (choice === 'trial') return service.startTrial();
  return choice === 'restore' ? service.restore() : service.buy(choice);
}

function applyEntitlement(entitlement: Entitlement | null): void {
  if (!entitlement) return;
  const now = new Date();
  const level = getAccessLevel(entitlement, now);
  const remainingMs = getRemainingMs(entitlement, now);
  useAccess.setState({ entitlement, level, remainingMs, renewalStage: getRenewalStage(entitlement, now) });

  // Timers do not follow the calendar while a phone sleeps, so the clock is read every minute.
  const readClock = (): void => {
    const hasLevelChanged = getAccessLevel(entitlement, new Date()) !== level;
    const wasClockSetBack = Date.now() < now.getTime();
    if (hasLevelChanged || wasClockSetBack || Date.now() - lastCheckTime >= CHECK_INTERVAL_MS)
      void checkAccess();
    else applyEntitlement(entitlement);
  };
  stopAccessClock();
  clockTimer = setTimeout(
    readClock,
    remainingMs > 0 ? Math.min(remainingMs, CLOCK_INTERVAL_MS) : CLOCK_INTERVAL_MS,
  );
}
