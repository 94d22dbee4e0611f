import type { Guest } from '@/domain/records/guest';

/** Whose needs count: all who have not said no, and any who said no and came. */
export function mayCome({ rsvp, arrived }: Pick<Guest, 'rsvp' | 'arrived'>): boolean {
  return rsvp !== 'no' || arrived === true;
}

/** Those who said yes, and those who came without saying so. */
export function attending(guests: readonly Guest[]): Guest[] {
  return guests.filter((guest) => guest.rsvp === 'yes' || guest.arrived);
}

export function unthanked(guests: readonly Guest[]): Guest[] {
  return attending(guests).filter((guest) => !guest.thankYouSent);
}
