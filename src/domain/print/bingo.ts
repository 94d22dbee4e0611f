import { artOf } from '@/domain/packs/catalogue';
import type { Pack } from '@/domain/packs/schema';
import type { Party } from '@/domain/records/party';

import { type BingoCard, type Call, dealBingo } from './bingoCards';
import type { Child } from './children';
import { fitted } from './fit';
import { type Markup, markup } from './markup';
import { blank, cutOuts, garland, paged, picture } from './parts';
import type { Artwork } from './printout';

const GRID_MM = 114;
const CALLS_MM = 160;
const POPPER = '1f389';

function square({ word, art }: Call, millimetres: number): Markup {
  const width = millimetres - 3;
  return art
    ? markup`<div class="square">${picture(art, Math.round(millimetres * 0.8 - 7))}${fitted(word, { width, height: 8, size: 1.8 + millimetres / 18 })}</div>`
    : markup`<div class="square">${fitted(word, { width, height: 16, size: millimetres / 6 }, 'title accent')}</div>`;
}

function card(party: Party, side: number, { child, calls }: BingoCard): Markup {
  const [lead, companion] = artOf(party);
  const squares = calls.map((call) => square(call, GRID_MM / side));
  if (squares.length < side * side) {
    const free = markup`<div class="square free">${picture(POPPER, 11)}<b>Free</b></div>`;
    squares.splice(squares.length / 2, 0, free);
  }
  return markup`<div class="card stack centred player">${garland(3)}
<div class="beside">${picture(lead, 19)}<div>${fitted(`${party.childName}'s party`, { width: 68, height: 9, size: 5 })}<p class="title accent shout">Bingo</p></div>${picture(companion, 19)}</div>
<div class="squares" style="grid-template:repeat(${side},1fr)/repeat(${side},1fr)">${squares}</div>
${child.name ? fitted(child.name, { width: GRID_MM, height: 12, size: 8 }, 'title') : markup`<b>Name ${blank(80)}</b>`}</div>`;
}

function callersSheet(party: Party, calls: Call[]): Markup {
  const columns = Math.ceil(Math.sqrt(calls.length));
  const millimetres = Math.floor(CALLS_MM / Math.ceil(calls.length / columns));
  return markup`<div class="stack caller">
${fitted(`Caller's sheet for ${party.childName}'s bingo`, { width: 255, height: 12, size: 9 }, 'title accent')}
<p>Call these in order and cross each one off, or cut them out and draw them from a hat. The first full line wins. Then play on for a full card.</p>
<div class="squares grow" style="grid-template-columns:repeat(${columns},1fr)">${calls.map((call) => square(call, millimetres))}</div></div>`;
}

export function bingo(party: Party, pack: Pack, children: Child[]): Artwork {
  const { side, calls, cards } = dealBingo(party, pack, children);
  const drawn = cards.map((dealt) => card(party, side, dealt));
  return {
    ...paged([...cutOuts(drawn, 2, 1), callersSheet(party, calls)]),
    landscape: true,
    css: markup`.player{padding-bottom:5mm}
.shout{font-size:14mm;line-height:1.15}
.squares{display:grid;gap:1.2mm;grid-auto-rows:1fr}
.player .squares{flex:none;width:${GRID_MM}mm;height:${GRID_MM}mm}
.square{display:flex;flex-direction:column;align-items:center;justify-content:center;gap:.6mm;min-height:0;border:.6mm solid var(--wash);border-radius:3mm;text-align:center}
.free{background:var(--wash)}
.caller{gap:3mm}
.caller .square{border:.25mm dashed var(--soft)}`,
  };
}
