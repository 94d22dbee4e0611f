import type { ReactElement } from 'react';

import { BackButton } from '@/blocks/BackButton';
import { goHome } from '@/blocks/routes';
import { useStoredWhileVisible } from '@/blocks/whileVisible';
import { Empty } from '@/components/Empty';
import { useGradually } from '@/components/gradually';
import { Screen } from '@/components/Screen';
import { archivedPlans } from '@/domain/keepsakes/archive';
import { counted } from '@/domain/words';

import { KeepsakeCard } from './KeepsakeCard';

export function ArchiveScreen(): ReactElement {
  const all = useStoredWhileVisible((state) => state.plans);
  const plans = archivedPlans(all.values());
  const drawn = useGradually(plans.length, 2);
  const empty = plans.length === 0;

  return (
    <Screen
      title="Archive"
      subtitle={empty ? undefined : `${counted(plans.length, 'party', 'parties')} to look back on`}
      leading={<BackButton />}
    >
      {empty && (
        <Empty
          art="1f5c3-fe0f"
          title="No past parties yet"
          message="When a party is over, open Reflect and save it here with its photos and notes."
          action={{ label: 'Go Home', onPress: goHome }}
        />
      )}
      {plans.slice(0, drawn).map((plan) => (
        <KeepsakeCard key={plan.party.id} plan={plan} />
      ))}
    </Screen>
  );
}
