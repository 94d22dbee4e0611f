import { artOf } from '@/domain/packs/catalogue';
import type { Pack } from '@/domain/packs/schema';
import type { Party } from '@/domain/records/party';
import { spelled } from '@/domain/words';

import { fitted } from './fit';
import { type LetterGrid, letterGridFor } from './letterGrid';
import { type Markup, markup } from './markup';
import { blank, garland, paged, picture } from './parts';
import type { Artwork } from './printout';

const CELL = 40;

function gridDrawing({ side, letters, hidden }: LetterGrid, answered: boolean): Markup {
  const x = (cell: number): number => ((cell % side) + 0.5) * CELL;
  const y = (cell: number): number => (Math.floor(cell / side) + 0.5) * CELL;
  const loops = hidden.map(({ cells }) => {
    const points = cells.map((cell) => `${x(cell)},${y(cell)}`).join(' ');
    return markup`<polyline class="loop" points="${points}"/><polyline points="${points}"/>`;
  });
  return markup`<svg class="letters" viewBox="0 0 ${side * CELL} ${side * CELL}">${answered && loops}
${letters.map((letter, cell) => markup`<text x="${x(cell)}" y="${y(cell) + 8}">${letter}</text>`)}</svg>`;
}

function sheet(party: Party, grid: LetterGrid, answered: boolean): Markup {
  const [lead, companion] = artOf(party);
  return markup`<div class="stack centred">${garland(4)}
<div class="beside">${picture(lead, 28)}<div>${fitted(`${party.childName}'s party`, { width: 120, height: 9, size: 6.5 })}<h1 class="title accent">${answered ? 'The answers' : 'Word search'}</h1></div>${picture(companion, 28)}</div>
<p>Find all ${spelled(grid.hidden.length)} words. They go ${grid.hint}.</p>
${gridDrawing(grid, answered)}
<div class="words">${grid.hidden.map(({ word }) => markup`<b>${word}</b>`)}</div>
${answered ? markup`<p class="soft">For grown-ups only. No peeking!</p>` : markup`<b>Name ${blank(90)}</b>`}</div>`;
}

export function wordSearch(party: Party, pack: Pack): Artwork {
  const grid = letterGridFor(party, pack);
  return {
    ...paged([sheet(party, grid, false), sheet(party, grid, true)]),
    css: markup`h1{font-size:15mm}
.letters{width:152mm;height:152mm;padding:3mm;border:.8mm solid var(--accent);border-radius:6mm;font-size:23px;font-weight:600;text-anchor:middle;fill:var(--ink)}
polyline{fill:none;stroke:var(--wash);stroke-width:28;stroke-linecap:round}
.loop{stroke:var(--accent);stroke-width:30}
.words{display:flex;flex-wrap:wrap;justify-content:center;gap:2mm;width:176mm}
.words b{padding:1.4mm 4mm;border-radius:9mm;background:var(--wash);font-size:${grid.hidden.length > 6 ? 4.4 : 6}mm;letter-spacing:.06em}`,
  };
}
