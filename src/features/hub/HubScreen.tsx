import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BackButton } from '@/blocks/BackButton';
import { LastTimeNote } from '@/blocks/keepsakes/LastTimeNote';
import { useDesk, usePlan } from '@/blocks/party/context';
import { Countdown } from '@/blocks/party/Countdown';
import { Dock } from '@/blocks/party/Dock';
import { CatchUpOffer, TaskLine } from '@/blocks/party/TaskLine';
import { Button, RoundButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { useGradually } from '@/components/gradually';
import { Hero } from '@/components/Hero';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { formatDay } from '@/domain/calendar';
import { nextTask } from '@/domain/checklist/schedule';
import { artOf } from '@/domain/packs/catalogue';
import { partyTitle, timeRange, venueLine } from '@/domain/party/describe';
import { isDayLive } from '@/domain/partyDay/timetable';
import { TOOL_GROUPS, toolOfTask } from '@/domain/tools/tools';
import { dotted } from '@/domain/words';
import { useFromClock, useToday } from '@/native/clock';

import { ArchivedNotice } from './ArchivedNotice';
import { ToolTiles } from './ToolTiles';

export function HubScreen(): ReactElement {
  const plan = usePlan();
  const { party } = plan;
  const { open, formats, readOnly } = useDesk();
  const today = useToday();
  const onTheDay = useFromClock((now) => isDayLive(plan, now));
  const drawn = useGradually(TOOL_GROUPS.length, 2);
  const [lead, , companion] = artOf(party);
  const next = nextTask(plan, today);
  const hours = timeRange(party, formats.time);
  const day = formatDay(party.date, readOnly ? 'withYear' : 'short');
  // Hours with a space in them would wrap midway beside the date.
  const when = readOnly || hours.includes(' ') ? [day, hours] : [dotted(day, hours)];

  return (
    <Screen
      title={partyTitle(party)}
      leading={<BackButton parent={readOnly ? '/archive' : '/'} />}
      actions={
        !readOnly && (
          <RoundButton
            icon="edit"
            label="Edit party"
            onPress={() => router.navigate(`/party/${party.id}/edit`)}
          />
        )
      }
      hero={
        <Hero title={partyTitle(party)} lines={[...when, venueLine(party)]} art={[lead, companion]}>
          {readOnly ? <ArchivedNotice partyId={party.id} /> : <Countdown party={party} />}
          {!readOnly && onTheDay && (
            <Button label="Start Party day mode" onPress={() => open('party-day')} />
          )}
        </Hero>
      }
      dock={<Dock partyId={party.id} current="hub" />}
    >
      {next && !readOnly && (
        <Section title="Next up">
          <Card>
            <TaskLine
              key={next.id}
              chevron
              task={next}
              partyDate={party.date}
              today={today}
              onPress={() => open(toolOfTask(next) ?? 'checklist')}
            />
          </Card>
          <CatchUpOffer today={today} />
        </Section>
      )}
      <LastTimeNote note={party.lastTimeNote} />
      {TOOL_GROUPS.slice(0, drawn).map((group) => (
        <ToolTiles key={group} group={group} today={today} onTheDay={onTheDay} />
      ))}
    </Screen>
  );
}
