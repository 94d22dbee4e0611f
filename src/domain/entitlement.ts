import { addDays } from 'date-fns/addDays';

import type { Entitlement } from '@/domain/records/device';

/** Play sometimes lists no purchases by mistake, so one must stay missing for this long. */
const GRACE_DAYS = 14;

interface OwnershipAnswer {
  status: 'ok' | 'cancelled' | 'failed';
  proUnlocked: boolean;
  refunded?: boolean;
}

/** Gives back `current` itself when there is nothing to save. */
export function nextEntitlement(
  current: Entitlement | undefined,
  answer: OwnershipAnswer,
  now: Date,
): Entitlement | undefined {
  const lastVerifiedAt = now.toISOString();
  if (answer.proUnlocked) return { proUnlocked: true, lastVerifiedAt };
  if (answer.status !== 'ok' || !current?.proUnlocked) return current;

  const { missingSince = lastVerifiedAt } = current;
  if (answer.refunded || now >= addDays(missingSince, GRACE_DAYS)) {
    return { proUnlocked: false, lastVerifiedAt };
  }
  // A date from a clock that ran ahead would stretch the grace period.
  return new Date(missingSince) < now ? current : { ...current, missingSince: lastVerifiedAt };
}
