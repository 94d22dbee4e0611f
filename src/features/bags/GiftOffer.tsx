import type { ReactElement } from 'react';

import { useDesk, usePack } from '@/blocks/party/context';
import { Callout } from '@/components/Callout';
import { bagCount, bagTotals } from '@/domain/bags/cost';
import { adoptBag } from '@/domain/bags/items';
import { giftInstead } from '@/domain/bags/readyMade';
import type { Plan } from '@/domain/plan';

/** Shown when no bag at all fits the estimate. */
export function GiftOffer({ plan }: { plan: Plan }): ReactElement | null {
  const { edit, formats } = useDesk();
  const gift = giftInstead(plan, usePack());
  if (!gift) return null;

  const cost = formats.money(bagTotals([gift], bagCount(plan.party)).inPacks);
  return (
    <Callout
      tone="caution"
      icon="gift"
      message={`No bag fits the estimate. A single gift instead comes to ${cost}: ${gift.name}.`}
      action={{
        label: 'Use the gift',
        onPress: () =>
          edit((current) => adoptBag(current, [gift]), { undo: 'Changed to a single gift' }),
      }}
    />
  );
}
