import fc from 'fast-check';
import { expect, test } from 'vitest';

import { countOf, sumOf } from '@/domain/lists';
import { BAG_ROLES, type BagRole } from '@/domain/packs/vocabulary';

import { bestMix, type Candidate } from './search';

const role = fc.constantFrom(...BAG_ROLES);
const candidate = fc.record({
  role,
  appeal: fc.integer({ min: 1, max: 8 }),
  cost: fc.integer({ min: 1, max: 40 }),
});

/** A choice, judged by the rules as they are written down. */
function judged(picks: Candidate[], offered: Candidate[], held: BagRole[]) {
  const roles = [...held, ...picks.map((pick) => pick.role)];
  const fillers = roles.filter((other) => other !== 'bag');
  const needsBag = !held.includes('bag') && offered.some((other) => other.role === 'bag');
  const hasRoom = (pick: Candidate) =>
    pick.role === 'bag' ||
    (fillers.length <= 5 && countOf(fillers, (other) => other === pick.role) <= 2);
  return {
    allowed:
      fillers.length > 0 &&
      picks.every(hasRoom) &&
      countOf(picks, (pick) => pick.role === 'bag') === Number(needsBag),
    fillers: fillers.length,
    score: sumOf(picks, (pick) => pick.appeal) + 2 * new Set(fillers).size,
    cost: sumOf(picks, (pick) => pick.cost),
  };
}

test('agrees with trying every possible bag', () => {
  const offers = fc.array(candidate, { maxLength: 10, size: 'max' });
  const property = fc.property(
    offers,
    fc.array(role, { maxLength: 6 }),
    fc.integer({ min: -10, max: 160 }),
    (offered, held, funds) => {
      const every = Array.from({ length: 2 ** offered.length }, (_, bits) =>
        judged(
          offered.filter((_item, index) => bits & (1 << index)),
          offered,
          held,
        ),
      ).filter(({ allowed }) => allowed);
      const picks = bestMix(offered, held, funds);
      const found = judged(picks, offered, held);

      const [best] = every
        .filter(({ cost }) => cost <= funds)
        .sort((a, b) => b.score - a.score || a.cost - b.cost);
      const decent = every.filter(({ fillers }) => fillers >= 2);
      const cheapest = Math.min(...(decent.length ? decent : every).map(({ cost }) => cost));

      if (every.length === 0) expect(picks).toEqual([]);
      else if (best)
        expect(found).toMatchObject({ allowed: true, score: best.score, cost: best.cost });
      else expect(found).toMatchObject({ allowed: true, cost: cheapest });
    },
  );
  fc.assert(property, { numRuns: 600 });
});

test('variety beats a second, slightly better thing of the same role', () => {
  const [bag, sweet, otherSweet, pencil]: Candidate[] = [
    { role: 'bag', appeal: 3, cost: 1 },
    { role: 'treat', appeal: 5, cost: 1 },
    { role: 'treat', appeal: 4, cost: 1 },
    { role: 'extra', appeal: 3, cost: 1 },
  ];
  expect(bestMix([bag, sweet, otherSweet, pencil], [], 3)).toEqual([bag, sweet, pencil]);
});
