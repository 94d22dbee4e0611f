import { type ReactElement, useState } from 'react';

import { AddToBudgetSheet } from '@/blocks/budget/AddToBudgetSheet';
import { AdultsField } from '@/blocks/party/AdultsField';
import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { ToolFrame } from '@/blocks/party/ToolFrame';
import { type Action, Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { BelowTheFold, useGradually } from '@/components/gradually';
import { Footnote, Section } from '@/components/Section';
import { blankLine, resetMenu } from '@/domain/food/edit';
import {
  isKnownDish,
  lineArt,
  lineContents,
  linesByMeal,
  lineTotal,
  menuCost,
} from '@/domain/food/menu';
import { ageFactor, lineWorking } from '@/domain/food/quantities';
import { childrenToCheck } from '@/domain/guests/headcount';
import { contentWarnings } from '@/domain/ideas/describe';
import { firstAcross } from '@/domain/lists';
import { ageBandOf } from '@/domain/party/ages';
import type { FoodLine } from '@/domain/records/foodLine';
import { counted, dotted } from '@/domain/words';
import { newId } from '@/native/newId';

import { LineSheet } from './LineSheet';
import { MenuOptions } from './MenuOptions';
import { MenuRow } from './MenuRow';
import { MenuSummary } from './MenuSummary';

export function FoodPlannerScreen(): ReactElement {
  const plan = usePlan();
  const pack = usePack();
  const { party, foodLines } = plan;
  const { edit, readOnly } = useDesk();
  const [edited, setEdited] = useState<FoodLine>();
  const [budgeting, setBudgeting] = useState(false);
  const drawn = useGradually(foodLines.length, 7);
  const cost = menuCost(plan, pack);
  const hasMenu = foodLines.length > 0;
  const canEdit = hasMenu && !readOnly;
  const hasNeeds = childrenToCheck(plan.guests).length > 0;
  const reset: Action = {
    label: 'Reset',
    icon: 'reset',
    onPress: () => edit((current) => resetMenu(current, pack), { undo: 'Menu reset' }),
  };

  return (
    <ToolFrame
      tool="food-planner"
      subtitle={dotted(
        `${counted(party.guestCount, 'guest')}, age ${party.childAge}`,
        party.adults > 0 && counted(party.adults, 'adult'),
      )}
      add={{ label: 'Add item', onPress: () => setEdited(blankLine(party, newId())) }}
      footer={canEdit && <Button label="Add to budget" onPress={() => setBudgeting(true)} />}
    >
      {hasMenu ? (
        <MenuSummary cost={cost} />
      ) : (
        <Empty
          art="1f37d-fe0f"
          title="Nothing on the menu"
          message={
            readOnly
              ? 'No food was planned for this party.'
              : 'Add your own food, or reset to bring back the suggested menu.'
          }
          action={readOnly ? undefined : reset}
        />
      )}
      {canEdit && (
        <Card>
          <AdultsField hint="Catered for separately" />
        </Card>
      )}
      {firstAcross(linesByMeal(plan), drawn).map(({ heading, items, total }) => (
        <Section key={heading} title={heading} aside={total}>
          <Card>
            {items.map((line) => (
              <MenuRow
                key={line.id}
                line={line}
                art={lineArt(pack, line)}
                total={lineTotal(party, line)}
                working={lineWorking(party, line)}
                warnings={contentWarnings(plan, lineContents(plan, pack, line)).join('\n')}
                unchecked={hasNeeds && !isKnownDish(pack, line)}
                onEdit={setEdited}
              />
            ))}
          </Card>
        </Section>
      ))}
      {hasMenu && (
        <BelowTheFold>
          <Footnote>
            The children&apos;s totals are guests × amount per child × {ageFactor(party)}, the
            appetite at ages {ageBandOf(party.childAge).label}.
          </Footnote>
          {canEdit && <MenuOptions reset={reset} />}
        </BelowTheFold>
      )}
      {edited && <LineSheet line={edited} onClose={() => setEdited(undefined)} />}
      {budgeting && (
        <AddToBudgetSheet
          charge={{
            tool: 'food-planner',
            label: 'Party food',
            category: 'food',
            amounts: [{ label: 'in whole packs', minor: cost }],
          }}
          onClose={() => setBudgeting(false)}
        />
      )}
    </ToolFrame>
  );
}
