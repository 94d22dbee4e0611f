import { sortedBy, sumOf } from '@/domain/lists';

export const MARK_MINUTES = 5;

/**
 * The minutes that one step asks for, round by round: first the least that it can take, last the
 * most. `[15]` is fixed, `[5, 20]` can shrink from 20, and `[5, 20, Infinity]` can grow too.
 */
export type Claim = readonly [number, ...number[]];

export function toMark(minutes: number): number {
  return Math.floor(minutes / MARK_MINUTES) * MARK_MINUTES;
}

/**
 * Shares out `total` five minutes at a time, finishing each round before the next and serving first
 * the step with the smallest part of what it asks for. Odd minutes go to the last step that can
 * vary, even past its most, so that those before it stay on five-minute marks. The result adds up
 * to `total` whenever that lies between the sum of the least and the sum of the most.
 */
export function shareMinutes(total: number, claims: readonly Claim[]): number[] {
  const shares = claims.map((claim) => ({ claim, minutes: claim[0] }));
  const most = sumOf(claims, (claim) => Math.max(...claim));
  let spare = Math.max(0, Math.min(total, most) - sumOf(claims, ([least]) => least));

  const rounds = Math.max(0, ...claims.map((claim) => claim.length));
  for (let round = 1; round < rounds; round += 1) {
    while (spare > 0) {
      const offers = shares
        .map((share) => {
          const wanted = share.claim[round] ?? 0;
          return { share, wanted, extra: Math.min(MARK_MINUTES, wanted - share.minutes) };
        })
        .filter(({ extra }) => extra > 0 && extra <= spare);
      const [next] = sortedBy(offers, ({ share, wanted }) => share.minutes / wanted);
      if (!next) break;
      next.share.minutes += next.extra;
      spare -= next.extra;
    }
  }

  const last = shares.filter(({ claim }) => Math.max(...claim) > claim[0]).at(-1);
  return shares.map((share) => share.minutes + (share === last ? spare : 0));
}
