import { artOf, styleOf, type ThemeChoice, themeOf } from '@/domain/packs/catalogue';
import { ageBandOf } from '@/domain/party/ages';
import { partyTitle } from '@/domain/party/describe';
import type { Party } from '@/domain/records/party';
import { counted } from '@/domain/words';

import { diceFor } from './chance';
import { timesOver } from './counting';
import { fitted } from './fit';
import { type Markup, markup } from './markup';
import { digMaze, type Maze } from './maze';
import { blank, paged, picture } from './parts';
import type { Artwork } from './printout';

const CAKE = '1f382';
const MAZE_COLUMNS = { '1–3': 0, '4–6': 6, '7–9': 10, '10+': 15 };

/** A theme with styles has a scene for each. */
export function sceneOf(choice: ThemeChoice): string {
  return (styleOf(choice) ?? themeOf(choice).subStyles[0])?.id ?? choice.themeId;
}

/** The way in is at the top left, and the way out at the bottom right. */
function mazeDrawing({ columns, rows, cells }: Maze): Markup {
  const walls = cells.map(({ right, down }, index) => {
    const corner = `M${(index % columns) + 1} ${Math.floor(index / columns) + 1}`;
    const isExit = index === cells.length - 1;
    return (right ? '' : `${corner}v-1`) + (down || isExit ? '' : `${corner}h-1`);
  });
  return markup`<svg class="pen" viewBox="-.1 -.1 ${columns + 0.2} ${rows + 0.2}" stroke-width="${columns / 100}"><path d="M1 0H${columns}M0 0V${rows}${walls}"/></svg>`;
}

function trail(): Markup {
  const road = 'M9 6Q9 17 24 17H50C68 17 68 39 50 39H22C4 39 4 61 22 61H46Q61 61 61 74';
  return markup`<svg class="pen" viewBox="0 0 70 80"><path d="${road}" stroke-width="11.4"/><path d="${road}" stroke="#fff" stroke-width="10"/><path d="${road}" stroke-width="1.2" stroke-dasharray="0 3.5"/></svg>`;
}

function candles(age: number): Markup {
  const drawn = timesOver(
    age,
    (candle) =>
      markup`<path d="M${candle * 10 + 5} 1c5 6 2 8 0 8s-5-2 0-8m0 8v2m-3 0h6v16h-6zm0 6l6-3m-6 9l6-3"/>`,
  );
  return markup`<div><b>Colour ${counted(age, 'candle')}</b><svg class="pen" height="20mm" viewBox="0 0 ${age * 10} 28" stroke-width=".7">${drawn}</svg></div>`;
}

function puzzle(party: Party): Markup {
  const columns = MAZE_COLUMNS[ageBandOf(party.childAge).label];
  const drawing = columns
    ? mazeDrawing(digMaze(columns, Math.round(columns * 1.3), diceFor(party.id, 'maze')))
    : trail();
  return markup`<div><div class="beside start">${picture(artOf(party)[0], 15)}<b>${columns ? 'Find the way' : 'Follow the dots'} to the cake</b></div>
${drawing}<div class="beside finish">${picture(CAKE, 15)}</div></div>`;
}

export function placemat(party: Party): Artwork {
  const page = markup`<div class="stack mat">
<div class="beside">${fitted(`${partyTitle(party)}!`, { width: 168, height: 22, size: 17 }, 'title hollow')}<p class="name">My name is ${blank(58)}</p></div>
<div class="beside play"><svg class="scene" viewBox="0 0 200 160"><use href="#scene"/></svg>
<div class="grow side">${puzzle(party)}${candles(party.childAge)}</div></div>
<p class="credit soft">Scene made with outlines adapted from OpenMoji (openmoji.org), CC BY-SA 4.0</p></div>`;

  return {
    ...paged([page]),
    landscape: true,
    scene: sceneOf(party),
    css: markup`.mat,.mat>.beside,.side{justify-content:space-between}
.hollow{color:#fff;-webkit-text-stroke:.07em #000;paint-order:stroke fill;letter-spacing:.03em}
.name{font-size:4.6mm;font-weight:600}
.play{align-items:stretch;gap:6mm}
.scene{width:72%;border:.75mm solid #000;border-radius:6mm}
.side{display:flex;flex-direction:column;text-align:center}
.start{gap:2mm;text-align:left}
.finish{justify-content:end}
.pen{width:100%;fill:none;stroke:#000;stroke-linecap:round;stroke-linejoin:round}
.credit{font-size:2.4mm}`,
  };
}
