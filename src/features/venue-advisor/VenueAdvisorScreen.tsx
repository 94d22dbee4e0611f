import { type ReactElement, useState } from 'react';

import { IdeaList } from '@/blocks/ideas/IdeaList';
import { usePack, usePlan } from '@/blocks/party/context';
import { Callout } from '@/components/Callout';
import { ChipBar, optionsFrom } from '@/components/Chips';
import { artOf } from '@/domain/packs/catalogue';
import { capacityWarning } from '@/domain/party/capacity';
import { VENUE_LABELS } from '@/domain/party/describe';
import { venueAdvice } from '@/domain/venue/advice';
import { counted } from '@/domain/words';

import { FloorPlan } from './FloorPlan';
import { Numbers } from './Numbers';

export function VenueAdvisorScreen(): ReactElement {
  const { party } = usePlan();
  const pack = usePack();
  const [venue, setVenue] = useState(party.venueType);
  const crowded = capacityWarning(venue, party.guestCount);

  return (
    <IdeaList
      tool="venue-advisor"
      subtitle={`${VENUE_LABELS[party.venueType]} party for ${counted(party.guestCount, 'guest')}`}
      groups={venueAdvice(party, pack, venue)}
    >
      <ChipBar
        label="Venue"
        options={optionsFrom(VENUE_LABELS)}
        value={venue}
        onChange={setVenue}
      />
      {crowded && <Callout tone="caution" message={crowded} />}
      <FloorPlan venue={venue} partyArt={artOf(party)[0]} />
      <Numbers party={party} venue={venue} />
    </IdeaList>
  );
}
