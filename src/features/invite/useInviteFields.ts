import { useDesk, usePlan } from '@/blocks/party/context';
import { useLeaveGuard } from '@/blocks/useLeaveGuard';
import { useSavedAsTyped } from '@/blocks/useSavedAsTyped';
import type { Bound } from '@/components/form/useForm';
import { askToDiscard } from '@/components/overlays/questions';
import type { Day } from '@/domain/calendar';
import { readRsvpBy, rsvpByOf } from '@/domain/messages/rsvpBy';
import { patchParty } from '@/domain/plan';
import type { Party } from '@/domain/records/party';

export type InviteFields = Record<'address' | 'rsvpBy' | 'note', Bound<string>> & {
  /** Why the invitation cannot go yet: it would leave out something that the parent entered. */
  refusal: string | undefined;
};

/** The screen holds these, so that text with an error outlasts a look at the nudge. */
export function useInviteFields(today: Day): InviteFields {
  const { party } = usePlan();
  const { edit } = useDesk();
  const save = (changes: Partial<Party>): boolean => edit((plan) => patchParty(plan, changes));

  const address = useSavedAsTyped(party.venueName, (venueName) => save({ venueName }));
  const note = useSavedAsTyped(party.inviteNote, (inviteNote) => save({ inviteNote }));
  const rsvpBy = useSavedAsTyped(
    rsvpByOf(party, today),
    (day) => save({ rsvpBy: day }),
    (typed) => readRsvpBy(typed, party, today),
  );
  useLeaveGuard(Boolean(address.error ?? note.error), askToDiscard);

  const faulty = Object.entries({ address, 'RSVP-by date': rsvpBy, 'extra note': note }).find(
    ([, field]) => field.error,
  );
  const refusal = faulty && `Check the ${faulty[0]} first. ${faulty[1].error?.message}`;
  return { address, rsvpBy, note, refusal };
}
