import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { Countdown } from '@/blocks/party/Countdown';
import { ToolFrame } from '@/blocks/party/ToolFrame';
import { ArtTile } from '@/components/Art';
import { Card } from '@/components/Card';
import { BelowTheFold } from '@/components/gradually';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { formatDay } from '@/domain/calendar';
import { artOf, themeName, themeOf } from '@/domain/packs/catalogue';
import { youngestAge } from '@/domain/party/ages';
import { partyTitle, timeRange, VENUE_LABELS, venueLine } from '@/domain/party/describe';
import { countdownTo } from '@/domain/party/timing';
import { concernsOf } from '@/domain/tools/attention';
import { counted } from '@/domain/words';
import { useFromClock, useToday } from '@/native/clock';

import { Progress } from './Progress';

export function OverviewScreen(): ReactElement {
  const plan = usePlan();
  const { party } = plan;
  const { open, formats, readOnly } = useDesk();
  const ended = useFromClock((now) => countdownTo(party, now).phase === 'after');
  const concerns = concernsOf(plan, { pack: usePack(), today: useToday(), ended, formats });
  const toSetup = readOnly
    ? {}
    : { chevron: true, onPress: (): void => router.navigate(`/party/${party.id}/edit`) };

  return (
    <ToolFrame tool="overview" subtitle={partyTitle(party)}>
      {!readOnly && <Countdown party={party} />}
      {!readOnly && (
        <Section title="Needs attention" aside={concerns.length}>
          <Card>
            {concerns.length === 0 && (
              <Row
                picture={<Icon name="chosen" tone="accent" />}
                title="Nothing just now"
                subtitle="Everything is on track."
              />
            )}
            {concerns.map(({ tool, message, urgent }) => (
              <Row
                key={message}
                chevron
                picture={
                  <Icon name={urgent ? 'warning' : 'info'} tone={urgent ? 'danger' : 'caution'} />
                }
                title={message}
                titleTone={urgent ? 'danger' : 'ink'}
                onPress={() => open(tool)}
              />
            ))}
          </Card>
        </Section>
      )}
      <Progress />
      <BelowTheFold>
        <Section title="Details">
          <Card>
            <Row
              {...toSetup}
              picture={<ArtTile code="1f5d3-fe0f" />}
              title={formatDay(party.date, 'long')}
              subtitle={timeRange(party, formats.time)}
            />
            <Row
              {...toSetup}
              picture={<ArtTile code="1f4cd" />}
              title={venueLine(party)}
              subtitle={party.venueName ? VENUE_LABELS[party.venueType] : 'No address yet'}
            />
            <Row
              {...toSetup}
              picture={<ArtTile code="1f388" />}
              title={`${counted(party.guestCount, 'guest')} and ${counted(party.adults, 'adult')}`}
              subtitle={`The youngest is ${youngestAge(party)}`}
            />
            <Row
              chevron
              picture={<ArtTile code={artOf(party)[0]} />}
              title={themeName(party)}
              subtitle={themeOf(party).tagline}
              onPress={() => open('theme-pack')}
            />
          </Card>
        </Section>
      </BelowTheFold>
    </ToolFrame>
  );
}
