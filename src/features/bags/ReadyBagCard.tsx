import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDesk } from '@/blocks/party/context';
import { Art } from '@/components/Art';
import { Button, ButtonRow } from '@/components/Button';
import { Card, CardLine } from '@/components/Card';
import { Tag, Tags } from '@/components/Tag';
import { Text } from '@/components/Text';
import { bagCount, bagEstimate, type BagTotals } from '@/domain/bags/cost';
import { standing } from '@/domain/bags/describe';
import { adoptBag } from '@/domain/bags/items';
import type { ReadyBag } from '@/domain/bags/readyMade';
import { contentWarnings } from '@/domain/ideas/describe';
import type { Plan } from '@/domain/plan';
import { useLargeText } from '@/theme/lettering';
import { corner, space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

import { ItemRow } from './ItemRow';

type Props = { plan: Plan; bag: ReadyBag; onBudget: (totals: BagTotals) => void };

export function ReadyBagCard({ plan, bag, onBudget }: Props): ReactElement {
  const styles = useStyles();
  const stacked = useLargeText();
  const { edit, open, formats, readOnly } = useDesk();
  const { idea, items, totals, inUse } = bag;
  const bags = bagCount(plan.party);
  const estimate = bagEstimate(plan);

  function adopt(): void {
    edit((current) => adoptBag(current, items), { undo: `Bag changed to ${idea.title}` });
  }

  return (
    <Card>
      <View style={[styles.head, !stacked && styles.beside]}>
        <View style={styles.picture}>
          <Art code={idea.art} size={60} />
        </View>
        <View style={!stacked && styles.words}>
          <Text level={2} variant="title">
            {idea.title}
          </Text>
          <Text variant="small" tone="soft">
            {idea.body}
          </Text>
          <Tags>
            {inUse && <Tag icon="check" label="In use" />}
            {idea.singleGift && <Tag tone="soft" icon="gift" label="Single gift, no bag" />}
          </Tags>
        </View>
      </View>
      {items.map((item) => (
        <ItemRow key={item.id} item={item} bags={bags} warnings={contentWarnings(plan, item)} />
      ))}
      <CardLine style={styles.foot}>
        <View style={styles.totals}>
          <Text variant="title">
            {formats.money(totals.perBag)} {idea.singleGift ? 'each' : 'a bag'}
          </Text>
          <Text variant="strong" tabular>
            {formats.money(totals.overall)} for {bags}
          </Text>
        </View>
        <View style={styles.totals}>
          <Text variant="small" tone="soft">
            {formats.money(totals.inPacks)} in whole packs
          </Text>
          {estimate !== undefined &&
            (totals.inPacks > estimate ? (
              <Tag tone="danger" label={standing(totals.inPacks, estimate, formats)} />
            ) : (
              <Tag icon="check" label="Fits the estimate" />
            ))}
        </View>
        {!readOnly && (
          <View style={styles.buttons}>
            <ButtonRow>
              <Button
                compact
                kind="secondary"
                label="Add to budget"
                onPress={() => onBudget(totals)}
              />
              {inUse ? (
                <Button
                  compact
                  kind="secondary"
                  label="See your bags"
                  onPress={() => open('party-bags')}
                />
              ) : (
                <Button compact label="Use this bag" onPress={adopt} />
              )}
            </ButtonRow>
          </View>
        )}
      </CardLine>
    </Card>
  );
}

const useStyles = paintedStyles((colours) => ({
  head: { alignItems: 'flex-start', gap: space.md, padding: space.lg },
  beside: { flexDirection: 'row', alignItems: 'center' },
  picture: { padding: space.sm, borderRadius: corner.card, backgroundColor: colours.wash },
  words: { flex: 1 },
  foot: { gap: space.xs, paddingTop: space.md, paddingBottom: space.lg },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  buttons: { marginTop: space.sm },
}));
