import { type ReactElement, useState } from 'react';

import { useDesk, usePlan } from '@/blocks/party/context';
import { LineSheet } from '@/blocks/shopping/LineSheet';
import { ShoppingRows } from '@/blocks/shopping/ShoppingRows';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { bagLines, tallyOf } from '@/domain/shopping/list';

export function ToBuy(): ReactElement {
  const lines = bagLines(usePlan());
  const { open, formats } = useDesk();
  const [openId, setOpenId] = useState<string>();
  const { bought, count, toBuyMinor } = tallyOf(lines);
  const opened = lines.find(({ id }) => id === openId);

  return (
    <>
      <Section
        title={`${bought} of ${count} bought`}
        aside={bought === count ? 'Ready to pack' : `${formats.money(toBuyMinor)} to go`}
      >
        <Card>
          <ShoppingRows inBags lines={lines} onOpen={setOpenId} />
        </Card>
      </Section>
      <Button
        compact
        kind="quiet"
        icon="cart"
        label="See the whole shopping list"
        onPress={() => open('shopping-list')}
      />
      {opened && <LineSheet line={opened} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
