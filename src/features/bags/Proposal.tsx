import type { ReactElement } from 'react';

import { useDesk } from '@/blocks/party/context';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { Footnote, Section } from '@/components/Section';
import { Tag } from '@/components/Tag';
import { bagCount, bagTotals } from '@/domain/bags/cost';
import { changeTo } from '@/domain/bags/fit';
import { keptItems } from '@/domain/bags/items';
import { contentWarnings } from '@/domain/ideas/describe';
import type { Plan } from '@/domain/plan';
import type { BagItem } from '@/domain/records/bagItem';

import { BagSummary } from './BagSummary';
import { ItemRow } from './ItemRow';

type Props = { plan: Plan; proposed: readonly BagItem[]; funds: number };

/** A fitted bag beside the present one: its totals, and what goes in, comes out and stays. */
export function Proposal({ plan, proposed, funds }: Props): ReactElement {
  const { money } = useDesk().formats;
  if (proposed.length === 0) {
    return (
      <Empty
        art="1f50d"
        title="Nothing matches"
        message="This theme has nothing like that for this age. Switch a choice off, or add an item of your own."
      />
    );
  }

  const bags = bagCount(plan.party);
  const totals = bagTotals(proposed, bags);
  const kept = keptItems(plan);
  const { added, removed, staying } = changeTo(plan, proposed);
  const groups = Object.entries({ 'Going in': added, 'Coming out': removed, Staying: staying });

  return (
    <>
      <BagSummary totals={totals} bags={bags} limit={funds} note={`${money(funds)} to spend`} />
      {totals.inPacks > funds ? (
        <Callout
          tone="caution"
          message={
            kept.length > 0
              ? 'No bag fits that amount with your own items kept. This is the cheapest decent one.'
              : 'No bag fits that amount. This is the cheapest decent one.'
          }
        />
      ) : (
        added.length + removed.length === 0 && (
          <Callout icon="check" message="Your bag is already the best for that amount." />
        )
      )}
      {kept.length > 0 && (
        <Footnote>
          What you added, edited or bought stays, even if it goes against a choice above.
        </Footnote>
      )}
      {groups.map(
        ([title, items]) =>
          items.length > 0 && (
            <Section key={title} title={title} aside={items.length}>
              <Card>
                {items.map((item) => (
                  <ItemRow
                    key={item.id}
                    item={item}
                    bags={bags}
                    struck={items === removed}
                    badge={kept.includes(item) && <Tag label="Yours" />}
                    warnings={items === removed ? [] : contentWarnings(plan, item)}
                  />
                ))}
              </Card>
            </Section>
          ),
      )}
    </>
  );
}
