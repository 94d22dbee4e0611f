import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, CardLine } from '@/components/Card';
import { optionsFrom, RadioChips } from '@/components/Chips';
import { ChoiceField } from '@/components/form/ChoiceField';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { cakesTitle, cuttingGuide, sliceSize } from '@/domain/cake/describe';
import {
  cakesFor,
  portionsIn,
  type Shape,
  SHAPE_LABELS,
  type Slice,
  SLICE_LABELS,
} from '@/domain/cake/tins';
import { sumOf } from '@/domain/lists';
import { dotted } from '@/domain/words';
import { space } from '@/theme/metrics';

import { CakeDrawing } from './CakeDrawing';

export function CakeSizes({ portions }: { portions: number }): ReactElement {
  const [shape, setShape] = useState<Shape>('round');
  const [slice, setSlice] = useState<Slice>('party');
  const cakes = cakesFor(portions, shape, slice);
  const pieces = sumOf(cakes, portionsIn);
  const spare = pieces - portions;

  return (
    <Section title="Size and cutting">
      <RadioChips
        label="Shape"
        options={optionsFrom(SHAPE_LABELS)}
        value={shape}
        onChange={setShape}
      />
      <Card>
        <CardLine style={styles.drawing}>
          <CakeDrawing label={`How to cut ${pieces} pieces`} cakes={cakes} spare={spare} />
          <Text level={3} variant="title" centred>
            {cakesTitle(cakes, shape)}
          </Text>
          <Text variant="small" tone="soft" centred>
            {dotted(`${pieces} pieces`, spare > 0 && `${spare} left over, shown plain`)}
          </Text>
        </CardLine>
        <ChoiceField
          label="Slice size"
          hint={`${shape === 'round' ? 'About as much as' : 'About'} ${sliceSize(slice)}`}
          options={optionsFrom(SLICE_LABELS)}
          value={slice}
          onChange={setSlice}
        />
        {cuttingGuide(cakes).map(({ size, method }) => (
          <CardLine key={size} style={styles.method}>
            <Text variant="smallStrong" tone="accent">
              To cut the {size} cake
            </Text>
            <Text>{method}</Text>
          </CardLine>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  drawing: { paddingVertical: space.lg },
  method: { paddingVertical: space.md },
});
