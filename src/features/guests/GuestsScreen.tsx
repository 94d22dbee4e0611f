import { type ReactElement, useState } from 'react';

import { useDesk, usePlan } from '@/blocks/party/context';
import { ToolFrame } from '@/blocks/party/ToolFrame';
import { RoundButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChipBar } from '@/components/Chips';
import { Empty } from '@/components/Empty';
import { useGradually } from '@/components/gradually';
import { Row } from '@/components/Row';
import { byName, RSVP_LABELS, withReply } from '@/domain/guests/headcount';
import type { Guest, Rsvp } from '@/domain/records/guest';

import { GuestRow } from './GuestRow';
import { GuestSheet } from './GuestSheet';
import { HeadcountLine } from './HeadcountLine';
import { PasteSheet } from './PasteSheet';

type Filter = Rsvp | 'all';

const REPLIES = ['yes', 'pending', 'maybe', 'no'] as const;

type ListProps = {
  guests: readonly Guest[];
  filter: Filter;
  onEdit: (sheet: { guest: Guest }) => void;
};

function GuestList({ guests, filter, onEdit }: ListProps): ReactElement {
  const matches = (guest: Guest): boolean => filter === 'all' || guest.rsvp === filter;
  // A row stays while its reply is tapped round, or the next tap would land on another child.
  const [held] = useState(() => new Set(guests.filter(matches).map(({ id }) => id)));
  const shown = byName(guests.filter((guest) => matches(guest) || held.has(guest.id)));
  const drawn = useGradually(shown.length, 10);

  return (
    <Card>
      {shown.length === 0 && <Row title="No one has given this reply" titleTone="soft" />}
      {shown.slice(0, drawn).map((guest) => (
        <GuestRow key={guest.id} guest={guest} onEdit={onEdit} />
      ))}
    </Card>
  );
}

export function GuestsScreen(): ReactElement {
  const { guests } = usePlan();
  const { readOnly } = useDesk();
  const [filter, setFilter] = useState<Filter>('all');
  const [sheet, setSheet] = useState<{ guest?: Guest }>();
  const [pasting, setPasting] = useState(false);
  const paste = readOnly
    ? undefined
    : { label: 'Paste a list', onPress: (): void => setPasting(true) };

  const filters = [
    { value: 'all' as Filter, label: `All ${guests.length}` },
    ...REPLIES.map((rsvp) => ({
      value: rsvp,
      label: `${RSVP_LABELS[rsvp]} ${withReply(guests, rsvp).length}`,
    })),
  ];

  return (
    <ToolFrame
      tool="guests"
      subtitle={`${withReply(guests, 'yes').length}/${guests.length} attending`}
      actions={paste && guests.length > 0 && <RoundButton icon="paste" {...paste} />}
      add={{ label: 'Add guest', onPress: () => setSheet({}) }}
    >
      {guests.length === 0 ? (
        <Empty
          art="1f973"
          title="Who is coming?"
          message="Copy the names from a class list or a group chat, or add them one by one."
          action={paste}
        />
      ) : (
        <>
          <ChipBar label="Show" options={filters} value={filter} onChange={setFilter} />
          <HeadcountLine />
          <GuestList key={filter} guests={guests} filter={filter} onEdit={setSheet} />
        </>
      )}
      {sheet && <GuestSheet guest={sheet.guest} onClose={() => setSheet(undefined)} />}
      {pasting && <PasteSheet onClose={() => setPasting(false)} />}
    </ToolFrame>
  );
}
