import { type ReactElement, useState } from 'react';

import { IdeaSheet } from '@/blocks/ideas/IdeaSheet';
import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { ArtTile } from '@/components/Art';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import type { Idea } from '@/domain/ideas/idea';
import { lengthLabel, wallClock } from '@/domain/partyDay/describe';
import { backToPlannedTimes, isRetimed, type LiveStep } from '@/domain/partyDay/timetable';
import { driftMessage, ideaOfStep } from '@/domain/runSheet/describe';
import { dotted } from '@/domain/words';

type Props = {
  /** The steps that have not ended. */
  steps: readonly LiveStep[];
  /** Whether the first of them has begun. */
  running: boolean;
  onClose: () => void;
};

export function TimetableSheet({ steps, running, onClose }: Props): ReactElement {
  const plan = usePlan();
  const pack = usePack();
  const { edit, formats } = useDesk();
  const [rules, setRules] = useState<Idea>();
  const drift = driftMessage(plan);
  const putBack = {
    label: 'Back to the planned times',
    onPress: (): boolean => edit(backToPlannedTimes, { undo: 'Planned times put back' }),
  };

  return (
    <Sheet title="Still to come" onClose={onClose} confirm={isRetimed(plan) ? putBack : undefined}>
      {drift && <Callout tone="caution" message={`${drift} Refit the run sheet to mend this.`} />}
      <Card>
        {steps.map((live, index) => {
          const idea = ideaOfStep(pack, live.step);
          return (
            <Row
              key={live.step.id}
              picture={<ArtTile code={live.step.art} />}
              title={live.step.title}
              badge={running && index === 0 && <Tag label="Now" />}
              chevron={Boolean(idea)}
              onPress={idea && (() => setRules(idea))}
            >
              <Text variant="smallStrong" tone="accent" tabular>
                {dotted(wallClock(live.from, formats.time), lengthLabel(live))}
              </Text>
              {live.step.notes ? (
                <Text variant="small" tone="soft">
                  {live.step.notes}
                </Text>
              ) : null}
            </Row>
          );
        })}
      </Card>
      {rules && <IdeaSheet idea={rules} onClose={() => setRules(undefined)} />}
    </Sheet>
  );
}
