import { readdirSync, readFileSync } from 'node:fs';
import * as v from 'valibot';

import type { Pack, PackFile, Supply } from '@/domain/packs/schema';
import { emptyPlan, type Plan } from '@/domain/plan';
import { type Guest, guestSchema } from '@/domain/records/guest';
import { type Party, partySchema } from '@/domain/records/party';

/** Mia's 5th birthday: Dinosaurs, 12 guests, a hall, 14:00 to 16:00 on 30 January 2027, £200. */
export function aParty(changes: Partial<Party> = {}) {
  return v.parse(partySchema, {
    id: 'mia',
    childName: 'Mia',
    childAge: 5,
    themeId: 'dinosaurs',
    date: '2027-01-30',
    startTime: '14:00',
    durationMin: 120,
    guestCount: 12,
    venueType: 'hall',
    budgetTotal: 20000,
    currency: 'GBP',
    status: 'planning',
    createdAt: '2027-01-07T09:00:00.000Z',
    updatedAt: '2027-01-07T09:00:00.000Z',
    ...changes,
  });
}

/** A plan with nothing generated. */
export function aBarePlan(party: Partial<Party> = {}, lists: Partial<Plan> = {}): Plan {
  return { ...emptyPlan(aParty(party)), ...lists };
}

export function aGuest(childName: string, changes: Partial<Guest> = {}) {
  return v.parse(guestSchema, {
    id: childName,
    partyId: 'mia',
    childName,
    rsvp: 'yes',
    ...changes,
  });
}

const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));

export const PACK_IDS = readdirSync('assets/packs').map((file) => file.replace('.json', ''));

export function packOf(themeId = 'dinosaurs'): Pack {
  const file: PackFile = readJson(`assets/packs/${themeId}.json`);
  const supplies: Supply[] = [...readJson('assets/supplies.json'), ...file.supplies];
  return { ...file, supplies: new Map(supplies.map((supply) => [supply.id, supply])) };
}
