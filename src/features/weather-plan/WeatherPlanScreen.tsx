import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { IdeaList } from '@/blocks/ideas/IdeaList';
import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { ToolFrame } from '@/blocks/party/ToolFrame';
import { useLeaveGuard } from '@/blocks/useLeaveGuard';
import { useSavedAsTyped } from '@/blocks/useSavedAsTyped';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { TextField } from '@/components/form/TextField';
import { askToDiscard } from '@/components/overlays/questions';
import { patchParty } from '@/domain/plan';
import { toolsOffered } from '@/domain/tools/tools';
import { weatherGroups, weatherProgress } from '@/domain/weather/groups';

import { ChangeOfPlanSheet } from './ChangeOfPlanSheet';
import { Outlooks } from './Outlooks';

function OutdoorPlan(): ReactElement {
  const plan = usePlan();
  const pack = usePack();
  const { edit, readOnly } = useDesk();
  const [writing, setWriting] = useState(false);
  const backup = useSavedAsTyped(plan.party.backupVenue, (backupVenue) =>
    edit((current) => patchParty(current, { backupVenue })),
  );
  useLeaveGuard(Boolean(backup.error), askToDiscard);

  return (
    <>
      <IdeaList
        tool="weather-plan"
        subtitle={weatherProgress(plan, pack)}
        groups={weatherGroups(plan.party, pack)}
        footer={
          !readOnly && (
            <Button icon="mail" label="Change of plan" onPress={() => setWriting(true)} />
          )
        }
      >
        <Outlooks party={plan.party} />
        {!readOnly && (
          <Card>
            <TextField stacked label="Backup venue" placeholder="Somewhere indoors" {...backup} />
          </Card>
        )}
      </IdeaList>
      {writing && <ChangeOfPlanSheet onClose={() => setWriting(false)} />}
    </>
  );
}

export function WeatherPlanScreen(): ReactElement {
  const { party } = usePlan();
  const { readOnly } = useDesk();
  if (toolsOffered(party).includes('weather-plan')) return <OutdoorPlan />;

  const changeVenue = {
    label: 'Change the venue',
    onPress: (): void => router.navigate(`/party/${party.id}/edit`),
  };
  return (
    <ToolFrame tool="weather-plan">
      <Empty
        art="1f326-fe0f"
        title="For outdoor parties"
        message={`${party.childName}'s party has a roof over it, so the weather can do as it likes.`}
        action={readOnly ? undefined : changeVenue}
      />
    </ToolFrame>
  );
}
