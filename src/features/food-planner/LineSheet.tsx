import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { Art } from '@/components/Art';
import { Button } from '@/components/Button';
import { Card, Panel } from '@/components/Card';
import { optionsFrom } from '@/components/Chips';
import { ChoiceField } from '@/components/form/ChoiceField';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { Footnote } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import {
  canResetLine,
  draftedLine,
  lineDraft,
  readLineDraft,
  resetLine,
  saveLine,
  UNIT_LABELS,
} from '@/domain/food/edit';
import { dishOf, lineArt, lineNote, lineTotal } from '@/domain/food/menu';
import { lineQuantity, lineWorking } from '@/domain/food/quantities';
import type { FoodLine } from '@/domain/records/foodLine';
import { useLargeText } from '@/theme/lettering';
import { space } from '@/theme/metrics';

import { LineSupplies } from './LineSupplies';
import { removeLine } from './removeLine';

const EATERS = [
  { value: false, label: 'Children' },
  { value: true, label: 'Adults' },
];

type Props = { line: FoodLine; onClose: () => void };

export function LineSheet({ line, onClose }: Props): ReactElement {
  const { party } = usePlan();
  const pack = usePack();
  const { edit, formats } = useDesk();
  const largeText = useLargeText();
  const form = useForm(lineDraft(line));
  const isNew = line.name === '';
  const drafted = draftedLine(line, form.draft, formats);

  function save(): boolean {
    const values = form.check(readLineDraft(form.draft, formats));
    return values !== undefined && edit((plan) => saveLine(plan, pack, { ...line, ...values }));
  }

  return (
    <Sheet
      title={isNew ? 'Add item' : 'Edit item'}
      changed={form.changed}
      onClose={onClose}
      onSave={save}
      onDelete={isNew ? undefined : () => removeLine(edit, line)}
    >
      <Panel washed style={styles.result}>
        <View aria-live="polite" style={styles.words}>
          <Text variant="title">{drafted ? lineTotal(party, drafted) : 'No total yet'}</Text>
          <Text variant="small" tone="soft">
            {drafted ? lineWorking(party, drafted) : 'Enter the amount below'}
          </Text>
        </View>
        {!largeText && <Art code={lineArt(pack, line)} size={52} />}
      </Panel>
      <Card>
        <TextField stacked label="Item" placeholder="What food or drink?" {...form.field('name')} />
        <TextField
          label={form.draft.forAdults ? 'Per adult' : 'Per child'}
          hint={form.draft.forAdults ? undefined : 'Then scaled for age'}
          inputMode="decimal"
          selectTextOnFocus
          {...form.field('perChild')}
        />
        <TextField
          label="Total"
          hint="To set your own"
          placeholder={drafted && String(lineQuantity(party, drafted))}
          inputMode="numeric"
          selectTextOnFocus
          {...form.field('overrideQty')}
        />
        {!line.generated && (
          <>
            <ChoiceField label="Unit" options={optionsFrom(UNIT_LABELS)} {...form.field('unit')} />
            <ChoiceField label="For" options={EATERS} {...form.field('forAdults')} />
          </>
        )}
      </Card>
      <Footnote>{lineNote(pack, { ...line, name: form.draft.name.trim() })}</Footnote>
      {!isNew && (
        <Button
          kind="secondary"
          icon="reset"
          label="Reset"
          disabled={drafted && !canResetLine(pack, drafted)}
          onPress={() => form.set(lineDraft(resetLine(pack, drafted ?? line)))}
        />
      )}
      {dishOf(pack, line) && <LineSupplies line={drafted ?? line} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  result: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
