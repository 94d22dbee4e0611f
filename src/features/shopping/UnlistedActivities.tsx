import type { ReactElement } from 'react';

import { type Listed, markIdea } from '@/blocks/ideas/marking';
import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { ArtTile } from '@/components/Art';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { TagButton } from '@/components/Tag';
import { costOfIdeas } from '@/domain/ideas/cost';
import { unlistedActivities } from '@/domain/shopping/unlisted';

/** Offers to choose what the run sheet names, so that its supplies join the list. */
export function UnlistedActivities(): ReactElement | null {
  const plan = usePlan();
  const pack = usePack();
  const { edit, formats } = useDesk();
  const activities = unlistedActivities(plan, pack);
  if (activities.length === 0) return null;

  function choose(activity: Listed): void {
    const undo = `Supplies added for ${activity.idea.title}`;
    markIdea((change) => edit(change, { undo }), activity, true);
  }

  return (
    <Section title="On the run sheet, not on this list">
      <Card>
        {activities.map(({ idea, tool }) => (
          <Row
            key={idea.id}
            picture={<ArtTile code={idea.art} />}
            title={idea.title}
            subtitle={`Supplies cost ${formats.estimate(costOfIdeas(plan, pack, [idea]))}`}
            trailing={
              <TagButton
                icon="add"
                label="Choose"
                name={`Choose ${idea.title}`}
                onPress={() => choose({ idea, tool })}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}
