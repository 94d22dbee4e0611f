import type { ReactElement } from 'react';

import { Steps } from '@/blocks/ideas/Steps';
import { Callout } from '@/components/Callout';
import { EMERGENCY_STEPS, SEVERE_SIGNS } from '@/domain/allergy/emergency';

export function EmergencySteps(): ReactElement {
  return (
    <>
      <Callout tone="danger" message={SEVERE_SIGNS} />
      <Steps steps={EMERGENCY_STEPS} />
    </>
  );
}
