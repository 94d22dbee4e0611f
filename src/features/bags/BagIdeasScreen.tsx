import { type ReactElement, useState } from 'react';

import { AddToBudgetSheet } from '@/blocks/budget/AddToBudgetSheet';
import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { ToolFrame } from '@/blocks/party/ToolFrame';
import { Callout } from '@/components/Callout';
import { useGradually } from '@/components/gradually';
import { Hero } from '@/components/Hero';
import { Footnote } from '@/components/Section';
import { bagCount, type BagTotals, bagTotals } from '@/domain/bags/cost';
import { keptItems } from '@/domain/bags/items';
import { readyBags } from '@/domain/bags/readyMade';
import { artOf } from '@/domain/packs/catalogue';
import { TOOLS } from '@/domain/tools/tools';
import { counted, spelled } from '@/domain/words';

import { bagCharge } from './charge';
import { ReadyBagCard } from './ReadyBagCard';

export function BagIdeasScreen(): ReactElement {
  const plan = usePlan();
  const { formats, readOnly } = useDesk();
  const [budgeted, setBudgeted] = useState<BagTotals>();
  const bags = readyBags(plan, usePack());
  const drawn = useGradually(bags.length, 2);
  const kept = keptItems(plan);
  const keptCost = formats.money(bagTotals(kept, bagCount(plan.party)).inPacks);

  return (
    <ToolFrame
      tool="bag-ideas"
      hero={
        <Hero
          title={TOOLS['bag-ideas'].name}
          lines={[`Ready-made for ${spelled(plan.party.childAge)}-year-olds, cheapest first.`]}
          art={['1f6cd-fe0f', artOf(plan.party)[0]]}
        />
      }
    >
      {kept.length > 0 && !readOnly && (
        <Callout
          message={`Whichever you use, you keep the ${counted(kept.length, 'item')} that you added, edited or bought, for ${keptCost} on top.`}
        />
      )}
      {bags.slice(0, drawn).map((bag) => (
        <ReadyBagCard key={bag.idea.id} plan={plan} bag={bag} onBudget={setBudgeted} />
      ))}
      <Footnote>Prices are estimates. A bag fits when its whole packs do.</Footnote>
      {budgeted && (
        <AddToBudgetSheet charge={bagCharge(budgeted)} onClose={() => setBudgeted(undefined)} />
      )}
    </ToolFrame>
  );
}
