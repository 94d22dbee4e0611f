import type { ReactElement } from 'react';

import { CountField } from '@/components/form/StepperField';
import { LIMITS } from '@/domain/limits';
import { changeAdults } from '@/domain/setup/replan';

import { useDesk, usePack, usePlan } from './context';

/** Changes the party's number of adults from a tool that caters for them. */
export function AdultsField({
  label = 'Adults',
  hint,
}: {
  label?: string;
  hint: string;
}): ReactElement {
  const { party } = usePlan();
  const pack = usePack();
  const { edit } = useDesk();

  return (
    <CountField
      label={label}
      hint={hint}
      min={0}
      max={LIMITS.adults}
      value={party.adults}
      onChange={(adults) => edit((plan) => changeAdults(plan, pack, adults))}
    />
  );
}
