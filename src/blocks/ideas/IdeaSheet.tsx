import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { Art } from '@/components/Art';
import { Card, CardLine, Panel } from '@/components/Card';
import { Row } from '@/components/Row';
import { Footnote, Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { NEED_LABELS } from '@/domain/dietary/labels';
import { cakePortions } from '@/domain/food/quantities';
import { amountsFor, costOfIdeas, formatQuantity } from '@/domain/ideas/cost';
import { factsOf } from '@/domain/ideas/describe';
import type { Idea } from '@/domain/ideas/idea';
import { contentsOf } from '@/domain/ideas/supplies';
import type { Party } from '@/domain/records/party';
import { counted, dotted, listed } from '@/domain/words';
import { space } from '@/theme/metrics';

import { IdeaNotes } from './IdeaNotes';
import { Steps } from './Steps';

function adviceOn(idea: Idea): [heading: string, text: string][] {
  const advice = {
    "The adult's job": 'adultJob' in idea && idea.adultJob,
    Tip: 'tip' in idea && idea.tip,
    'In 15 minutes': 'quick' in idea && idea.quick,
    Flavours: 'flavours' in idea && idea.flavours.join(', '),
    'How far ahead': 'ahead' in idea && idea.ahead,
    'Free-from swap': 'swap' in idea && idea.swap,
  };
  return Object.entries(advice).filter((entry): entry is [string, string] => Boolean(entry[1]));
}

function suppliesHeading(party: Party, idea: Idea): string {
  if ('serves' in idea) {
    return `For ${counted(Math.ceil(cakePortions(party) / idea.serves), 'cake')} of ${idea.serves} portions`;
  }
  const perChild = 'supplies' in idea && idea.supplies.some(({ per }) => per === 'child');
  return perChild || 'energy' in idea
    ? `For ${counted(party.guestCount, 'child', 'children')}`
    : 'You will need';
}

function Supplies({ idea }: { idea: Idea }): ReactElement {
  const plan = usePlan();
  const pack = usePack();
  const { formats } = useDesk();
  const amounts = amountsFor(plan, pack, idea);
  const cost = costOfIdeas(plan, pack, [idea]);
  const allergens = contentsOf(pack, idea).allergens.map((allergen) =>
    NEED_LABELS[allergen].toLowerCase(),
  );

  return (
    <Section title={suppliesHeading(plan.party, idea)} aside={formats.estimate(cost)}>
      <Card>
        {amounts.length === 0 && <Row title="Nothing to buy or bring" />}
        {amounts.map(({ supply, qty }, index) => (
          <Row
            key={index}
            title={supply.name}
            subtitle={supply.atHome && 'Most homes have it'}
            value={<Text tone="soft">{formatQuantity(qty, supply.unit)}</Text>}
          />
        ))}
      </Card>
      {cost > 0 && <Footnote>The cost is an estimate, in whole packs.</Footnote>}
      {allergens.length > 0 && (
        <Footnote>Usually contains {listed(allergens)}. Always check the labels.</Footnote>
      )}
    </Section>
  );
}

type Props = { idea: Idea; onClose: () => void; footer?: ReactNode; children?: ReactNode };

/** The one detail view, for an idea of any kind. */
export function IdeaSheet({ idea, onClose, footer, children }: Props): ReactElement {
  const advice = adviceOn(idea);

  return (
    <Sheet title={idea.title} onClose={onClose} footer={footer}>
      <Panel washed style={styles.opening}>
        <Art code={idea.art} size={88} />
        <Text variant="large" centred>
          {idea.body}
        </Text>
        <Text variant="smallStrong" tone="accent" centred>
          {dotted(...factsOf(idea))}
        </Text>
      </Panel>
      <IdeaNotes idea={idea} />
      {'steps' in idea && (
        <Section title={'energy' in idea ? 'How to play' : 'How to make it'}>
          <Steps steps={idea.steps} />
        </Section>
      )}
      {advice.length > 0 && (
        <Card>
          {advice.map(([heading, text]) => (
            <CardLine key={heading} style={styles.advice}>
              <Text variant="smallStrong" tone="accent">
                {heading}
              </Text>
              <Text>{text}</Text>
            </CardLine>
          ))}
        </Card>
      )}
      {'supplies' in idea && <Supplies idea={idea} />}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  opening: { alignItems: 'center' },
  advice: { paddingVertical: space.md },
});
