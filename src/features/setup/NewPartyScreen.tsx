import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LastTimeNote } from '@/blocks/keepsakes/LastTimeNote';
import { NotFound } from '@/blocks/NotFound';
import { openFromHome } from '@/blocks/openFromHome';
import { hubRoute } from '@/blocks/routes';
import { Callout } from '@/components/Callout';
import { celebrate } from '@/components/overlays/Confetti';
import { useStored } from '@/data/appStore';
import { putPlans } from '@/data/edits';
import { loadPack } from '@/data/packs';
import { deviceLocale, usePreferredCurrency } from '@/data/preferences';
import { partyTitle } from '@/domain/party/describe';
import { blankSetup } from '@/domain/setup/draft';
import { firstPlan, newParty } from '@/domain/setup/replan';
import { planFromTemplate, setupFromTemplate } from '@/domain/setup/template';
import { useToday } from '@/native/clock';
import { newId } from '@/native/newId';

import { type SaveSetup, SetupForm } from './SetupForm';

/** With `?from=<id>`, that party is the template. */
export function NewPartyScreen(): ReactElement {
  const { from = '' } = useLocalSearchParams<{ from?: string }>();
  const earlier = useStored((state) => state.plans.get(from));
  const preferredCurrency = usePreferredCurrency();
  const today = useToday();
  if (from && !earlier) return <NotFound />;

  const style = { currency: earlier?.party.currency ?? preferredCurrency, locale: deviceLocale };

  const create: SaveSetup = (answers, leave) => {
    const party = newParty({ ...answers, id: newId(), currency: style.currency }, new Date());
    const pack = loadPack(party.themeId);
    const plan = earlier ? planFromTemplate(earlier, party, pack) : firstPlan(party, pack);
    if (!putPlans([plan])) return;
    const hub = hubRoute(party.id);
    leave(() => (earlier ? openFromHome(hub) : router.replace(hub)));
    celebrate();
  };

  return (
    <SetupForm
      key={from}
      title="New party"
      saveLabel="Create party"
      start={earlier ? setupFromTemplate(earlier.party, style) : blankSetup(style)}
      style={style}
      earliest={today}
      onSave={create}
    >
      {earlier && (
        <>
          <Callout
            tone="accent"
            icon="calendar"
            message={`Choose a new date below. The plans and guests from “${partyTitle(earlier.party)}” come along, with ticks, replies and spending cleared.`}
          />
          <LastTimeNote note={earlier.reflections[0]?.changeNext} />
        </>
      )}
    </SetupForm>
  );
}
