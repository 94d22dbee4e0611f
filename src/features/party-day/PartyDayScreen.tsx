import { type ReactElement, useState } from 'react';

import { useDesk, usePlan } from '@/blocks/party/context';
import { isDayLive } from '@/domain/partyDay/timetable';
import { useFromClock } from '@/native/clock';

import { LiveMode } from './LiveMode';
import { OtherDay } from './OtherDay';

export function PartyDayScreen(): ReactElement {
  const plan = usePlan();
  const { readOnly } = useDesk();
  const live = useFromClock((now) => isDayLive(plan, now));
  // Once open, the mode stays until the parent leaves it, whatever the clock says.
  const [opened, setOpened] = useState(live);
  if (live && !opened) setOpened(true);

  return opened && !readOnly ? <LiveMode /> : <OtherDay />;
}
