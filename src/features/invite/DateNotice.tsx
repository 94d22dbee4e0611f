import type { ReactElement } from 'react';

import { useDesk, usePlan } from '@/blocks/party/context';
import { Callout } from '@/components/Callout';
import { type Day, formatDay } from '@/domain/calendar';
import { laterRsvpBy } from '@/domain/messages/rsvpBy';
import { patchParty } from '@/domain/plan';

/** Says when the party or its RSVP-by date has gone by, and offers the next step. */
export function DateNotice({ today }: { today: Day }): ReactElement | null {
  const { party } = usePlan();
  const { edit, open } = useDesk();

  if (today > party.date) {
    return (
      <Callout
        icon="calendar"
        message={`This party was on ${formatDay(party.date)}.`}
        action={{ label: 'Thank-yous', onPress: () => open('thank-yous') }}
      />
    );
  }

  const rsvpBy = laterRsvpBy(party, today);
  if (!rsvpBy) return null;
  return (
    <Callout
      icon="calendar"
      message="The RSVP-by date has passed, so the message leaves it out."
      action={{
        label: `Use ${formatDay(rsvpBy)}`,
        onPress: () => edit((plan) => patchParty(plan, { rsvpBy }), { undo: 'RSVP-by date moved' }),
      }}
    />
  );
}
