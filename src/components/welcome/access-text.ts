import { formatDistanceStrict, hoursToMilliseconds } from 'date-fns';

import type { AccessState } from '@/stores/access';

const DAY_MS = hoursToMilliseconds(24);

/** The state of access in a few words. */
export function describeAccess({ entitlement, level, remainingMs }: AccessState): string {
  const plan = (entitlement?.expiredPlan ?? entitlement?.status) === 'trial' ? 'Trial' : 'Month';
  if (level === 'none') return 'Not chosen';
  if (level === 'unverified') return 'Needs verifying';
  if (level === 'expired') return `${plan} expired`;
  if (remainingMs === Infinity) return 'Unlimited';
  return `${plan}: ${formatDistanceStrict(0, remainingMs, { unit: remainingMs >= DAY_MS ? 'day' : undefined })} left`;
}
