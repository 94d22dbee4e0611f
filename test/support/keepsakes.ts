import { newPhoto } from '@/domain/keepsakes/photos';
import { reflect } from '@/domain/keepsakes/reflection';
import type { Plan } from '@/domain/plan';
import type { Party } from '@/domain/records/party';

import { aBusyPlan } from './plans';

/** Records only: their files do not exist until a test makes them. */
export function somePhotos(count: number, partyId = 'mia') {
  return Array.from({ length: count }, (_, index) =>
    newPhoto(`${partyId}${index + 1}`, partyId, new Date('2026-02-01T10:00:00Z')),
  );
}

/** Mia's party a year earlier, rated, written up and archived. */
export function anArchivedPlan(changes: Partial<Party> = {}, lists: Partial<Plan> = {}): Plan {
  return reflect(
    { ...aBusyPlan({ date: '2026-01-31', status: 'archived', ...changes }), ...lists },
    { rating: 4, worked: 'The egg hunt, twice over.', changeNext: 'Half as many sandwiches.' },
  );
}
