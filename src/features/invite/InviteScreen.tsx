import { type ReactElement, useState } from 'react';

import { MessageBubble, MessageButtons } from '@/blocks/messages/Message';
import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { ToolFrame } from '@/blocks/party/ToolFrame';
import { ChipBar } from '@/components/Chips';
import { Empty } from '@/components/Empty';
import { Footnote } from '@/components/Section';
import type { Day } from '@/domain/calendar';
import { withReply } from '@/domain/guests/headcount';
import { invitationMessage, nudgeMessage } from '@/domain/messages/invitation';
import { holdRsvpBy } from '@/domain/messages/rsvpBy';
import { partyTitle } from '@/domain/party/describe';
import { dotted } from '@/domain/words';
import { useToday } from '@/native/clock';

import { DateNotice } from './DateNotice';
import { InvitationForm } from './InvitationForm';
import { Unanswered } from './Unanswered';
import { useInviteFields } from './useInviteFields';

const ENVELOPE = '1f48c';

function Composer({ invitation, today }: { invitation: string; today: Day }): ReactElement {
  const { party, guests } = usePlan();
  const { edit, open, formats } = useDesk();
  const fields = useInviteFields(today);
  const [nudging, setNudging] = useState(false);

  const waiting = withReply(guests, 'pending');
  const noOneToNudge = nudging && guests.length > 0 && waiting.length === 0;
  const text = nudging ? nudgeMessage(party, today, formats.time) : invitation;
  const messages = [
    { value: false, label: 'Invitation' },
    { value: true, label: waiting.length > 0 ? `Nudge ${waiting.length}` : 'Nudge' },
  ];

  return (
    <ToolFrame
      tool="invite"
      subtitle={dotted(partyTitle(party), !party.venueName && 'no address yet')}
      footer={
        !noOneToNudge && (
          <MessageButtons
            text={text}
            refusal={nudging ? undefined : fields.refusal}
            onHandOver={() => edit((plan) => holdRsvpBy(plan, today))}
          />
        )
      }
    >
      <ChipBar label="Message" options={messages} value={nudging} onChange={setNudging} />
      {noOneToNudge ? (
        <Empty
          art="1f64c"
          title="Everyone has replied"
          message="There is no one left to nudge."
          action={{ label: 'Open Guests', onPress: () => open('guests') }}
        />
      ) : (
        <>
          <MessageBubble text={text} art={nudging ? '1f44b' : ENVELOPE} />
          <DateNotice today={today} />
          {nudging ? (
            <Unanswered guests={waiting} />
          ) : (
            <InvitationForm fields={fields} today={today} />
          )}
        </>
      )}
    </ToolFrame>
  );
}

export function InviteScreen(): ReactElement {
  const { party } = usePlan();
  const { formats, readOnly } = useDesk();
  const today = useToday();
  const invitation = invitationMessage(party, usePack(), today, formats.time);
  if (!readOnly) return <Composer invitation={invitation} today={today} />;

  return (
    <ToolFrame tool="invite" subtitle={partyTitle(party)}>
      <MessageBubble text={invitation} art={ENVELOPE} />
      <Footnote>The invitation is kept here to look back on.</Footnote>
    </ToolFrame>
  );
}
