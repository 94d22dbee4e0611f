import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useDesk, usePlan } from '@/blocks/party/context';
import { goBack, goHome, hubRoute } from '@/blocks/routes';
import { ask } from '@/components/overlays/questions';
import { deleteParty } from '@/data/deletion';
import { loadPack } from '@/data/packs';
import { withNewDateTask } from '@/domain/checklist/newDate';
import { themeName } from '@/domain/packs/catalogue';
import { setupOf } from '@/domain/setup/draft';
import { changeParty } from '@/domain/setup/replan';
import { themeChangeMessage } from '@/domain/setup/themeChange';
import { useToday } from '@/native/clock';

import { type SaveSetup, SetupForm } from './SetupForm';

export function EditPartyScreen(): ReactElement {
  const plan = usePlan();
  const { party } = plan;
  const { edit, formats, readOnly } = useDesk();
  const today = useToday();
  const hub = hubRoute(party.id);
  if (readOnly) return <Redirect href={hub} />;

  const save: SaveSetup = async (answers, leave) => {
    const message = themeChangeMessage(plan, loadPack(party.themeId), answers);
    if (
      message &&
      !(await ask({ title: `Change to ${themeName(answers)}?`, message, confirm: 'Change theme' }))
    )
      return;
    const saved = edit((current) => {
      const changed = changeParty(current, loadPack(answers.themeId), answers);
      return answers.date === current.party.date ? changed : withNewDateTask(changed, today);
    });
    if (saved) leave(() => goBack(hub));
  };

  return (
    <SetupForm
      title="Edit party"
      saveLabel="Save"
      start={setupOf(party, formats)}
      style={formats}
      parent={hub}
      ownedThemeId={party.themeId}
      onSave={save}
      onDelete={async (leave) => (await deleteParty(party)) && leave(goHome)}
    />
  );
}
