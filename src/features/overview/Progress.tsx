import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesk, usePlan } from '@/blocks/party/context';
import { ArtTile } from '@/components/Art';
import { Card } from '@/components/Card';
import { Meter } from '@/components/Meter';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { totalSpent } from '@/domain/budget/totals';
import { withReply } from '@/domain/guests/headcount';
import { countOf } from '@/domain/lists';
import { toolArt } from '@/domain/tools/tools';
import { space } from '@/theme/metrics';

export function Progress(): ReactElement {
  const plan = usePlan();
  const { party, tasks, guests } = plan;
  const { open, formats } = useDesk();
  const done = countOf(tasks, (task) => task.done);
  const replied = guests.length - withReply(guests, 'pending').length;
  const spent = totalSpent(plan);

  const lines = [
    {
      tool: 'checklist',
      title: 'Tasks',
      words: `${done} of ${tasks.length} done`,
      value: done,
      max: tasks.length,
    },
    {
      tool: 'guests',
      title: 'Replies',
      words: guests.length
        ? `${replied} of ${guests.length} replied · ${withReply(guests, 'yes').length} coming`
        : 'No guests yet',
      value: replied,
      max: guests.length,
    },
    {
      tool: 'budget',
      title: 'Money',
      words: `${formats.money(spent)} of ${formats.money(party.budgetTotal)} spent`,
      value: spent,
      max: party.budgetTotal,
    },
  ] as const;

  return (
    <Section title="Progress">
      <Card>
        {lines.map(({ tool, title, words, value, max }) => (
          <Row
            key={tool}
            chevron
            picture={<ArtTile code={toolArt(tool, party)} />}
            title={title}
            subtitle={words}
            onPress={() => open(tool)}
          >
            <View aria-hidden style={styles.bar}>
              <Meter label={title} value={value} max={max} />
            </View>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ bar: { paddingVertical: space.xs } });
