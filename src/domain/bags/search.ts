import { countOf, sortedBy, sumOf } from '@/domain/lists';
import { BAG_ROLES, type BagRole } from '@/domain/packs/vocabulary';

const MAX_FILLERS = 5;
const MAX_OF_A_ROLE = 2;
/** A bag that is over budget whatever it holds still gets this many. */
export const DECENT_FILLERS = 2;
/** Added to the appeal for each role that the fillers cover. */
const VARIETY_BONUS = 2;

export type Candidate = { role: BagRole; appeal: number; cost: number };

type Mix<Item> = { picks: Item[]; fillers: number; score: number; cost: number };

/** Every way to choose up to `most` of the items. */
function subsets<Item>(items: readonly Item[], most: number): Item[][] {
  if (most <= 0) return [[]];
  const withSome = items.flatMap((item, index) =>
    subsets(items.slice(index + 1), most - 1).map((rest) => [item, ...rest]),
  );
  return [[], ...withSome];
}

/** The ways to fill one role, when the bag already holds `held` of it. */
function mixesFor<Item extends Candidate>(
  role: BagRole,
  candidates: readonly Item[],
  held: number,
): Mix<Item>[] {
  const offered = candidates.filter((candidate) => candidate.role === role);
  const isFiller = role !== 'bag';
  const bags = held === 0 && offered.length > 0 ? offered.map((bag) => [bag]) : [[]];

  return (isFiller ? subsets(offered, MAX_OF_A_ROLE - held) : bags).map((picks) => ({
    picks,
    fillers: isFiller ? picks.length : 0,
    score:
      sumOf(picks, ({ appeal }) => appeal) +
      (isFiller && held === 0 && picks.length > 0 ? VARIETY_BONUS : 0),
    cost: sumOf(picks, ({ cost }) => cost),
  }));
}

/** Keeps only the cheapest mix for each score and size, so the work does not grow with prices. */
function combined<Item>(sofar: Mix<Item>[], additions: Mix<Item>[], room: number): Mix<Item>[] {
  const cheapest = new Map<number, Mix<Item>>();
  for (const mix of sofar) {
    for (const addition of additions) {
      const fillers = mix.fillers + addition.fillers;
      const score = mix.score + addition.score;
      const cost = mix.cost + addition.cost;
      const key = score * (MAX_FILLERS + 1) + fillers;
      if (fillers <= room && cost < (cheapest.get(key)?.cost ?? Infinity)) {
        cheapest.set(key, { picks: [...mix.picks, ...addition.picks], fillers, score, cost });
      }
    }
  }
  return [...cheapest.values()];
}

/**
 * What to add to the roles already `held` to make the most appealing bag for at most `funds`.
 * If no bag fits, what makes the cheapest decent one.
 */
export function bestMix<Item extends Candidate>(
  candidates: readonly Item[],
  held: readonly BagRole[],
  funds: number,
): Item[] {
  const heldFillers = countOf(held, (role) => role !== 'bag');
  const room = Math.max(0, MAX_FILLERS - heldFillers);
  let mixes: Mix<Item>[] = [{ picks: [], fillers: 0, score: 0, cost: 0 }];
  for (const role of BAG_ROLES) {
    const heldOfRole = countOf(held, (other) => other === role);
    mixes = combined(mixes, mixesFor(role, candidates, heldOfRole), room);
  }

  const bestFirst = mixes
    .filter(({ fillers }) => heldFillers + fillers > 0)
    .sort((a, b) => b.score - a.score || a.cost - b.cost);
  const decent = bestFirst.filter(({ fillers }) => heldFillers + fillers >= DECENT_FILLERS);
  const best =
    bestFirst.find(({ cost }) => cost <= funds) ??
    sortedBy(decent.length > 0 ? decent : bestFirst, ({ cost }) => cost)[0];
  return best?.picks ?? [];
}
