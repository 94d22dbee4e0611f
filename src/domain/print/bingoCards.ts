import type { Pack } from '@/domain/packs/schema';
import { youngestAge } from '@/domain/party/ages';
import type { Party } from '@/domain/records/party';

import { diceFor, shuffled } from './chance';
import type { Child } from './children';

export type Call = Pack['bingoWords'][number];
export type BingoCard = { child: Child; calls: Call[] };
/** `calls` are in the order in which to call them. */
type Bingo = { side: number; calls: Call[]; cards: BingoCard[] };

const READING_AGE = 8;

/** Each pool is large enough to give thousands of different cards. The largest card has a free square. */
function rulesFor(
  party: Party,
  { bingoWords }: Pack,
): { side: number; squares: number; pool: Call[] } {
  if (youngestAge(party) >= READING_AGE) return { side: 5, squares: 24, pool: bingoWords };
  const pictured = bingoWords.filter(({ art }) => art);
  return party.childAge >= 6 && pictured.length >= 20
    ? { side: 4, squares: 16, pool: pictured }
    : { side: 3, squares: 9, pool: pictured.slice(0, 16) };
}

/** No two cards hold the same things, and a child's card stays the same as others join the list. */
export function dealBingo(party: Party, pack: Pack, children: Child[]): Bingo {
  const { side, squares, pool } = rulesFor(party, pack);
  const dealt = new Set<string>();

  function deal(child: Child, attempt: number): BingoCard {
    const dice = diceFor(party.id, child.id, String(attempt));
    const calls = shuffled(pool, dice).slice(0, squares);
    const hand = calls
      .map(({ word }) => word)
      .sort()
      .join();
    if (dealt.has(hand)) return deal(child, attempt + 1);
    dealt.add(hand);
    return { child, calls };
  }

  return {
    side,
    calls: shuffled(pool, diceFor(party.id, 'calls')),
    cards: children.map((child) => deal(child, 0)),
  };
}
