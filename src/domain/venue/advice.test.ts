import { expect, test } from 'vitest';

import { aParty, PACK_IDS, packOf } from '#test/support/builders';
import { themeName } from '@/domain/packs/catalogue';
import { VENUES } from '@/domain/packs/vocabulary';

import { venueAdvice } from './advice';

test.each(PACK_IDS)('%s has every kind of advice for each venue, with no id shared', (themeId) => {
  const [party, pack] = [aParty({ themeId }), packOf(themeId)];
  const advice = VENUES.map((venue) => venueAdvice(party, pack, venue));
  for (const groups of advice) {
    expect(groups.map(({ title }) => title)).toEqual([
      `${themeName(party)} theme`,
      'Capacity',
      'Layout',
      'Catering',
    ]);
  }
  const ids = advice.flat().flatMap(({ ideas }) => ideas.map(({ id }) => id));
  expect(new Set(ids).size).toBe(ids.length);
});
