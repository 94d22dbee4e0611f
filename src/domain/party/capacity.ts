import type { Venue } from '@/domain/packs/vocabulary';

export const CAPACITY: Record<Venue, number> = { home: 15, hall: 60, outdoor: 40 };

const ADVICE: Record<Venue, string> = {
  home: 'for most homes. A hall or a park would give them more room.',
  hall: "for most halls. Check the hall's own limit.",
  outdoor: 'to watch outdoors. Choose a fenced spot and bring more adults.',
};

export function capacityWarning(venue: Venue, guestCount: number): string | undefined {
  return guestCount > CAPACITY[venue]
    ? `More than ${CAPACITY[venue]} guests is a lot ${ADVICE[venue]}`
    : undefined;
}
