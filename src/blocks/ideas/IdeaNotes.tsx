import type { ReactElement } from 'react';

import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { Tag, Tags } from '@/components/Tag';
import { ideaWarnings } from '@/domain/ideas/describe';
import type { Idea } from '@/domain/ideas/idea';
import { needsOf } from '@/domain/ideas/supplies';
import { countOf } from '@/domain/lists';
import { timeAt } from '@/domain/party/describe';
import { counted } from '@/domain/words';

/** Where an idea touches the rest of the plan. */
export function IdeaNotes({ idea }: { idea: Idea }): ReactElement {
  const plan = usePlan();
  const pack = usePack();
  const { formats } = useDesk();
  const step = plan.runSteps.find(({ ideaId }) => ideaId === idea.id);
  const toBuy = countOf(needsOf(pack, idea), ({ supply }) => !supply.atHome);

  return (
    <Tags>
      {step && (
        <Tag
          icon="clock"
          label={`On the run sheet, ${timeAt(plan.party, step.offsetMin, formats.time)}`}
        />
      )}
      {toBuy > 0 && <Tag tone="soft" icon="cart" label={`${counted(toBuy, 'thing')} to buy`} />}
      {ideaWarnings(plan, pack, idea).map((warning) => (
        <Tag key={warning} tone="caution" icon="warning" label={warning} />
      ))}
    </Tags>
  );
}
