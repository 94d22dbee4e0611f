import { momentAt, type Timing } from '@/domain/party/timing';
import { capitalised } from '@/domain/words';

/** "the clocks go forward" or "the clocks go back", if they do between two moments. */
export function clockChange(from: number | Date, to: number | Date): string | undefined {
  const shift = new Date(from).getTimezoneOffset() - new Date(to).getTimezoneOffset();
  return shift === 0 ? undefined : `the clocks go ${shift > 0 ? 'forward' : 'back'}`;
}

/** For the host and the guests' parents alike, so that nobody is an hour out at pickup. */
export function clockChangeNotice(party: Timing): string | undefined {
  const change = clockChange(momentAt(party, 0), momentAt(party, party.durationMin));
  return change && `${capitalised(change)} that night. Pickup is by the new time.`;
}
