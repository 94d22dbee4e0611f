import { thankYouMessage } from '@/domain/messages/thankYou';
import { personalised } from '@/domain/messages/wording';
import { artOf } from '@/domain/packs/catalogue';
import type { Pack } from '@/domain/packs/schema';
import type { Guest } from '@/domain/records/guest';
import type { Party } from '@/domain/records/party';

import { timesOver } from './counting';
import { fitted } from './fit';
import { type Markup, markup } from './markup';
import { blank, cutOuts, garland, paged, parade } from './parts';
import type { Artwork } from './printout';

const WIDTH = 76;

function card(party: Party, letter: Markup): Markup {
  return markup`<div class="card stack"><div class="banner">${garland(3)}${parade(artOf(party), 24)}<p class="title accent">Thank you!</p></div>
<div class="letter grow">${letter}</div></div>`;
}

function toFillIn(party: Party, pack: Pack): Markup {
  return markup`<p>Dear ${blank(WIDTH - 11)}</p>
${fitted(personalised(pack.wording.thankYou, party), { width: WIDTH, height: 21, size: 4.2 })}
${timesOver(2, () => markup`<p>${blank(WIDTH)}</p>`)}
${fitted(`Love from ${party.childName}`, { width: WIDTH, height: 11, size: 4.6 }, 'title')}`;
}

/** One for each of these guests or, with none, a page to fill in by hand. */
export function thankYouCards(party: Party, pack: Pack, guests: Guest[]): Artwork {
  const room = { width: WIDTH, height: 54, size: 4.8 };
  const letters =
    guests.length > 0
      ? guests.map((guest) =>
          fitted(thankYouMessage(party, pack, guest).split('\n\n'), room, 'written'),
        )
      : timesOver(4, () => toFillIn(party, pack));
  return {
    ...paged(
      cutOuts(
        letters.map((letter) => card(party, letter)),
        2,
        2,
      ),
    ),
    css: markup`.banner{display:grid;gap:2mm;padding-bottom:3mm;background:var(--wash);font-size:11mm;text-align:center}
.letter{display:flex;flex-direction:column;justify-content:space-evenly;align-self:center;padding:2mm 0;font-size:4.2mm}
.written p+p{margin-top:.7em}
.written :first-child,.written :last-child{font-family:Fraunces,Georgia,serif;font-weight:600}`,
  };
}
