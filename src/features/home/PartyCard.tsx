import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hubRoute, openTool } from '@/blocks/routes';
import { Button } from '@/components/Button';
import { Panel } from '@/components/Card';
import { ArtPair } from '@/components/Hero';
import { Meter } from '@/components/Meter';
import { Tag } from '@/components/Tag';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useRoom } from '@/components/useRoom';
import { useTimeFormat } from '@/data/preferences';
import { type Day, formatDay } from '@/domain/calendar';
import { nextTask } from '@/domain/checklist/schedule';
import { withReply } from '@/domain/guests/headcount';
import { countOf } from '@/domain/lists';
import { artOf, themeOf } from '@/domain/packs/catalogue';
import { partyTitle, timeAt } from '@/domain/party/describe';
import { daysLeftLabel } from '@/domain/party/timing';
import { isDayLive } from '@/domain/partyDay/timetable';
import type { Plan } from '@/domain/plan';
import { dotted } from '@/domain/words';
import { useFromClock } from '@/native/clock';
import { Accent } from '@/theme/Accent';
import { space } from '@/theme/metrics';

function progressLine(plan: Plan, done: number, today: Day): string {
  const next = nextTask(plan, today);
  if (done === 0 && next) return `Next: ${next.title}`;
  const { guests, tasks } = plan;
  return dotted(
    `${done} of ${tasks.length} tasks done`,
    guests.length > 0 && `${withReply(guests, 'yes').length} of ${guests.length} coming`,
  );
}

export function PartyCard({ plan, today }: { plan: Plan; today: Day }): ReactElement {
  const { party } = plan;
  const theme = themeOf(party);
  const [lead, companion] = artOf(party);
  const start = timeAt(party, 0, useTimeFormat());
  const roomy = useRoom() >= 360;
  const onTheDay = useFromClock((now) => isDayLive(plan, now));
  const done = countOf(plan.tasks, (task) => task.done);

  return (
    <Accent theme={theme}>
      <Panel washed style={styles.card}>
        <Tap onPress={() => router.navigate(hubRoute(party.id))} style={styles.face}>
          <View style={styles.top}>
            <View style={styles.words}>
              <Tag onWash label={onTheDay ? 'Today' : daysLeftLabel(party, today)} />
              <Text variant="title">{partyTitle(party)}</Text>
            </View>
            <ArtPair
              lead={lead}
              companion={companion}
              size={roomy ? 100 : 68}
              companionAt="bottom"
            />
          </View>
          <Text variant="small" tone="soft" style={styles.when}>
            {theme.name} · {formatDay(party.date)}, {start}
          </Text>
          <View aria-hidden>
            <Meter label="Tasks done" value={done} max={plan.tasks.length} />
          </View>
          <Text variant="small" tone="soft" style={styles.progress}>
            {progressLine(plan, done, today)}
          </Text>
        </Tap>
        {onTheDay && (
          <View style={styles.offer}>
            <Button label="Start Party day mode" onPress={() => openTool(party.id, 'party-day')} />
          </View>
        )}
      </Panel>
    </Accent>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  face: { padding: space.lg, outlineOffset: -space.xs },
  top: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1, justifyContent: 'space-between', gap: space.sm },
  when: { marginBottom: space.lg },
  progress: { marginTop: space.sm },
  offer: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
