import { type ReactElement, useState } from 'react';

import { usePlan } from '@/blocks/party/context';
import { ToolFrame } from '@/blocks/party/ToolFrame';
import { BelowTheFold } from '@/components/gradually';
import { Grid } from '@/components/Grid';
import { Footnote, Section } from '@/components/Section';
import { themeName } from '@/domain/packs/catalogue';
import type { PrintableId } from '@/domain/print/printables';
import { useLargeText } from '@/theme/lettering';

import { PrintableSheet } from './PrintableSheet';
import { PrintableTile } from './PrintableTile';

type ShelfProps = { title: string; ids: PrintableId[]; onOpen: (id: PrintableId) => void };

function Shelf({ title, ids, onOpen }: ShelfProps): ReactElement {
  const { party } = usePlan();
  return (
    <Section title={title}>
      <Grid columns={useLargeText() ? 1 : 2}>
        {ids.map((id) => (
          <PrintableTile key={id} id={id} party={party} onOpen={onOpen} />
        ))}
      </Grid>
    </Section>
  );
}

export function PrintablesScreen(): ReactElement {
  const { party } = usePlan();
  const [opened, setOpened] = useState<PrintableId>();

  return (
    <ToolFrame tool="printables" subtitle={`${themeName(party)}, made for ${party.childName}`}>
      <PrintableTile id="placemat" party={party} onOpen={setOpened} />
      <Shelf title="To play" ids={['bingo', 'word-search']} onOpen={setOpened} />
      <BelowTheFold>
        <Shelf title="To send" ids={['invitation', 'thank-you']} onOpen={setOpened} />
        <Shelf title="To take home" ids={['certificate', 'name-tags']} onOpen={setOpened} />
        <Footnote>The puzzles belong to this party, so a reprint always matches.</Footnote>
      </BelowTheFold>
      {opened && <PrintableSheet id={opened} onClose={() => setOpened(undefined)} />}
    </ToolFrame>
  );
}
