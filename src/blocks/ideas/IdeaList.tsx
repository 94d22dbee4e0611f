import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { ToolFrame, type ToolFrameProps } from '@/blocks/party/ToolFrame';
import { Card } from '@/components/Card';
import { TickField } from '@/components/form/ChoiceField';
import { Section } from '@/components/Section';
import type { Formats } from '@/domain/formats';
import { isMarked } from '@/domain/ideas/choices';
import { costOfIdeas } from '@/domain/ideas/cost';
import { factsOf, ideaWarnings } from '@/domain/ideas/describe';
import type { Idea } from '@/domain/ideas/idea';
import type { IdeaGroup } from '@/domain/ideas/shelves';
import { unlessChanged } from '@/domain/lists';
import type { Pack } from '@/domain/packs/schema';
import type { Plan } from '@/domain/plan';
import { dotted } from '@/domain/words';
import { KeyboardScroll } from '@/native/keyboard';
import { space } from '@/theme/metrics';

import { IdeaRow, type IdeaRowFacts } from './IdeaRow';
import { IdeaSheet } from './IdeaSheet';
import { type Listed, markIdea } from './marking';

type Entry = { heading: string; count: number } | IdeaRowFacts;

/** FlashList draws twice this past the screen before its first paint. */
const DRAW_AHEAD = 100;
/** It lays the screen out after each batch, and by default a batch is two rows. */
const BATCHES = { initialDrawBatchSize: 8 };
const STAYS_AT_TOP = { disabled: true };

const lastRows = new WeakMap<Idea, IdeaRowFacts>();

/** FlashList redraws a cell whenever its item is a new object. */
function steady(row: IdeaRowFacts): IdeaRowFacts {
  const kept = unlessChanged(lastRows.get(row.idea) ?? row, row);
  lastRows.set(row.idea, kept);
  return kept;
}

function entriesOf(
  plan: Plan,
  pack: Pack,
  formats: Formats,
  { title, ideas, tool, mark }: IdeaGroup,
): Entry[] {
  const features = !title && ideas.some((idea) => 'supplies' in idea);
  const rows = ideas.map((idea, index) =>
    steady({
      ...{ idea, tool, mark },
      subtitle:
        'supplies' in idea
          ? dotted(...factsOf(idea), formats.estimate(costOfIdeas(plan, pack, [idea])))
          : idea.body,
      warnings: ideaWarnings(plan, pack, idea).join('\n'),
      checked: isMarked(plan, idea.id, mark),
      onRunSheet: plan.runSteps.some(({ ideaId }) => ideaId === idea.id),
      featured: features && index === 0,
      first: index === 0 || (features && index === 1),
      last: index === ideas.length - 1 || (features && index === 0),
    }),
  );
  return title ? [{ heading: title, count: ideas.length }, ...rows] : rows;
}

type Props = ToolFrameProps & { groups: IdeaGroup[] };

/** The one idea list: a tool's screen of tickable ideas, under any children that it is given. */
export function IdeaList({ groups, ...frame }: Props): ReactElement {
  const plan = usePlan();
  const pack = usePack();
  const { edit, formats, readOnly } = useDesk();
  const [opened, setOpened] = useState<Listed>();
  const entries = groups.flatMap((group) => entriesOf(plan, pack, formats, group));

  return (
    <>
      <ToolFrame
        {...frame}
        renderList={({ header, contentStyle, onScroll }) => (
          <FlashList
            data={entries}
            keyExtractor={(entry) => ('heading' in entry ? entry.heading : entry.idea.id)}
            getItemType={(entry) => ('heading' in entry ? 'heading' : 'idea')}
            renderItem={({ item }) =>
              'heading' in item ? (
                <View style={styles.heading}>
                  <Section title={item.heading} aside={item.count} />
                </View>
              ) : (
                <IdeaRow {...item} onOpen={setOpened} />
              )
            }
            drawDistance={DRAW_AHEAD}
            overrideProps={BATCHES}
            ListHeaderComponent={header}
            contentContainerStyle={contentStyle}
            maintainVisibleContentPosition={STAYS_AT_TOP}
            renderScrollComponent={KeyboardScroll}
            keyboardShouldPersistTaps="handled"
            onScroll={onScroll}
          />
        )}
      />
      {opened && (
        <IdeaSheet
          idea={opened.idea}
          onClose={() => setOpened(undefined)}
          footer={
            !readOnly && (
              <Card>
                <TickField
                  label={opened.mark === 'done' ? 'Done' : 'Chosen'}
                  value={isMarked(plan, opened.idea.id, opened.mark)}
                  onChange={(on) => markIdea(edit, opened, on)}
                />
              </Card>
            )
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
