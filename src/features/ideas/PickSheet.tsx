import { type ReactElement, useState } from 'react';

import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { Warnings } from '@/blocks/Warnings';
import { ArtTile } from '@/components/Art';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { Meter } from '@/components/Meter';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Summary } from '@/components/Summary';
import { Text } from '@/components/Text';
import { costOfIdeas } from '@/domain/ideas/cost';
import { ideaWarnings } from '@/domain/ideas/describe';
import { applyPicks, proposeTheRest } from '@/domain/ideas/pickTheRest';
import { keptClause } from '@/domain/shopping/room';
import { counted, dotted } from '@/domain/words';

import { SECTIONS } from './sections';

const TITLE = 'Pick the rest for me';

export function PickSheet({ onClose }: { onClose: () => void }): ReactElement {
  const plan = usePlan();
  const pack = usePack();
  const { edit, formats } = useDesk();
  const [proposal] = useState(() => proposeTheRest(plan, pack));
  const { picks, addedMinor, roomMinor } = proposal;
  const left = Math.max(0, roomMinor);
  const ideas = counted(picks.length, 'idea');

  if (picks.length === 0) {
    return (
      <Sheet title={TITLE} onClose={onClose}>
        <Empty
          art="2728"
          title="Nothing left to pick"
          message="The main things are chosen, and nothing more fits this party and its budget."
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={TITLE}
      onClose={onClose}
      confirm={{
        label: `Choose ${ideas}`,
        onPress: () =>
          edit((current) => applyPicks(current, pack, picks), { undo: `${ideas} chosen` }),
      }}
    >
      <Summary
        art="2728"
        figures={[{ label: 'Adds to the shopping, about', value: formats.money(addedMinor) }]}
      >
        <Meter label="Share of the money left for ideas" value={addedMinor} max={left} />
        <Text variant="small" tone="soft">
          {formats.money(left)} is left after the shopping so far
          {keptClause(proposal, formats.money)}. Ideas share packs, so the total can be less than
          the lines.
        </Text>
      </Summary>
      {addedMinor > roomMinor && (
        <Callout
          tone="caution"
          message={`The budget cannot stretch this far. These are the cheapest essentials, and they leave it ${formats.money(addedMinor - roomMinor)} over.`}
        />
      )}
      <Card>
        {picks.map(({ shelf, idea }) => (
          <Row
            key={idea.id}
            picture={<ArtTile code={idea.art} />}
            title={idea.title}
            subtitle={dotted(SECTIONS[shelf], formats.estimate(costOfIdeas(plan, pack, [idea])))}
          >
            <Warnings warnings={ideaWarnings(plan, pack, idea)} />
          </Row>
        ))}
      </Card>
    </Sheet>
  );
}
