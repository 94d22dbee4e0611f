import { useEffect } from 'react';

import { planBags } from '@/domain/bags/plan';
import type { Plan } from '@/domain/plan';

import { useDesk, usePack, usePlan } from './context';

/** The plan with its bag up to date: it may have been stored with none, or its estimate changed since. */
export function usePlanWithBags(): Plan {
  const stored = usePlan();
  const pack = usePack();
  const { edit, readOnly } = useDesk();
  const plan = readOnly ? stored : planBags(stored, pack);
  const behind = plan !== stored;

  useEffect(() => {
    if (behind) edit((current) => planBags(current, pack));
  }, [behind, edit, pack]);

  return plan;
}
