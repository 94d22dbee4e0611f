import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { hubRoute } from '@/blocks/routes';
import { celebrate } from '@/components/overlays/Confetti';
import { putPlans } from '@/data/edits';
import { loadPack } from '@/data/packs';
import { deviceLocale, usePreferredCurrency } from '@/data/preferences';
import { blankSetup } from '@/domain/setup/draft';
import { firstPlan, newParty } from '@/domain/setup/replan';
import { useToday } from '@/native/clock';
import { newId } from '@/native/newId';

import { type SaveSetup, SetupForm } from './SetupForm';

export function NewPartyScreen(): ReactElement {
  const style = { currency: usePreferredCurrency(), locale: deviceLocale };

  const create: SaveSetup = (answers, leave) => {
    const party = newParty({ ...answers, id: newId(), currency: style.currency }, new Date());
    if (!putPlans([firstPlan(party, loadPack(party.themeId))])) return;
    leave(() => router.replace(hubRoute(party.id)));
    celebrate();
  };

  return (
    <SetupForm
      title="New party"
      saveLabel="Create party"
      start={blankSetup(style)}
      style={style}
      earliest={useToday()}
      onSave={create}
    />
  );
}
