import { type ReactElement, useState } from 'react';

import { AddToBudgetSheet } from '@/blocks/budget/AddToBudgetSheet';
import { IdeaList } from '@/blocks/ideas/IdeaList';
import { AdultsField } from '@/blocks/party/AdultsField';
import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Footnote, Section } from '@/components/Section';
import { Summary } from '@/components/Summary';
import { Text } from '@/components/Text';
import { choiceNote } from '@/domain/cake/describe';
import { cakePortions, cakeWorking } from '@/domain/food/quantities';
import { chosenFrom } from '@/domain/ideas/choices';
import { costOfIdeas } from '@/domain/ideas/cost';
import { shelfFor } from '@/domain/ideas/shelves';
import { sumOf } from '@/domain/lists';
import { themeName } from '@/domain/packs/catalogue';
import { counted } from '@/domain/words';

import { CakeSizes } from './CakeSizes';

export function CakeScreen(): ReactElement {
  const plan = usePlan();
  const pack = usePack();
  const { party } = plan;
  const { readOnly } = useDesk();
  const [budgeting, setBudgeting] = useState(false);
  const portions = cakePortions(party);
  const groups = shelfFor(plan, pack, 'cake');
  const chosen = chosenFrom(plan, pack.cakes);

  return (
    <>
      <IdeaList
        tool="cake"
        subtitle={`${themeName(party)}, with ${counted(party.childAge, 'candle')}`}
        groups={groups}
        footer={
          chosen.length > 0 &&
          !readOnly && <Button label="Add to budget" onPress={() => setBudgeting(true)} />
        }
      >
        <Summary art="1f382" figures={[{ label: 'You need', value: counted(portions, 'portion') }]}>
          <Text variant="small" tone="soft">
            {cakeWorking(party)}
          </Text>
        </Summary>
        {!readOnly && (
          <Card>
            <AdultsField hint="Who will have a slice" />
          </Card>
        )}
        <CakeSizes portions={portions} />
        <Section title="Cakes for this theme" aside={sumOf(groups, ({ ideas }) => ideas.length)}>
          {!readOnly && <Footnote>{choiceNote(chosen, portions)}</Footnote>}
        </Section>
      </IdeaList>
      {budgeting && (
        <AddToBudgetSheet
          charge={{
            tool: 'cake',
            label: 'Birthday cake',
            category: 'cake',
            amounts: [{ label: 'in whole packs', minor: costOfIdeas(plan, pack, chosen) }],
          }}
          onClose={() => setBudgeting(false)}
        />
      )}
    </>
  );
}
