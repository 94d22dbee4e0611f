import type { ReactElement } from 'react';

import { useDesk, usePlan } from '@/blocks/party/context';
import { Card } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { notify } from '@/components/overlays/notices';
import { Sheet } from '@/components/Sheet';
import type { Team } from '@/domain/records/scoreboard';
import { deleteTeam, placeTeam, readTeamDraft, saveTeam } from '@/domain/scoreboard/edit';
import { boardOf } from '@/domain/scoreboard/standings';
import { newId } from '@/native/newId';

type Props = { team: Team | undefined; onClose: () => void };

export function TeamSheet({ team, onClose }: Props): ReactElement {
  const { teams } = boardOf(usePlan());
  const { edit } = useDesk();
  const form = useForm({ name: team?.name ?? '' });

  function save(): boolean {
    const others = teams.filter(({ id }) => id !== team?.id);
    const values = form.check(readTeamDraft(form.draft, others));
    return values !== undefined && edit((plan) => saveTeam(plan, team?.id ?? newId(), values));
  }

  // The usual Undo would put the whole board back, and lose any points scored in the meantime.
  function remove(gone: Team): boolean {
    const index = teams.findIndex(({ id }) => id === gone.id);
    if (!edit((plan) => deleteTeam(plan, gone.id))) return false;
    notify(`${gone.name} deleted`, {
      action: { label: 'Undo', run: () => edit((plan) => placeTeam(plan, gone, index)) },
    });
    return true;
  }

  return (
    <Sheet
      title={team ? 'Edit team' : 'Add team'}
      changed={form.changed}
      onClose={onClose}
      onSave={save}
      onDelete={team && (() => remove(team))}
    >
      <Card>
        <TextField
          stacked
          selectTextOnFocus
          autoCapitalize="words"
          label="Team name"
          placeholder="Red Rockets"
          {...form.field('name')}
        />
      </Card>
    </Sheet>
  );
}
