import { type Day, formatDay, type TimeFormat } from '@/domain/calendar';
import { openingIndex } from '@/domain/messages/invitation';
import { rsvpByToQuote } from '@/domain/messages/rsvpBy';
import { personalised } from '@/domain/messages/wording';
import { artOf } from '@/domain/packs/catalogue';
import type { Pack } from '@/domain/packs/schema';
import { partyTitle, timeRange } from '@/domain/party/describe';
import { isOvernight } from '@/domain/party/timing';
import type { Guest } from '@/domain/records/guest';
import type { Party } from '@/domain/records/party';
import { clockChangeNotice } from '@/domain/runSheet/clockChange';

import { timesOver } from './counting';
import { fitted } from './fit';
import { type Markup, markup } from './markup';
import { blank, cutOuts, garland, paged, parade } from './parts';
import type { Artwork } from './printout';

type Occasion = { party: Party; pack: Pack; today: Day; timeFormat: TimeFormat };

const WIDTH = 110;
const ON_A_PAGE = 2;

function details({ party, today, timeFormat }: Occasion): Markup {
  const replyBy = rsvpByToQuote(party, today);
  const clocks = clockChangeNotice(party);
  const place = party.venueName.replace(/,?\s*\n\s*/g, ', ');
  return markup`<div class="details"><p class="title day">${formatDay(party.date, 'long')}</p><b>${isOvernight(party) && 'Sleepover from '}${timeRange(party, timeFormat)}</b>${clocks && markup`<p class="clocks">${clocks}</p>`}
${place ? fitted(place, { width: WIDTH - 4, height: 18, size: 4.6 }) : markup`<p class="write">Where ${blank(80)}</p>`}</div>
${party.inviteNote && fitted(party.inviteNote, { width: WIDTH, height: 24, size: 3.8 })}
<div class="reply"><b>Please reply ${replyBy && `by ${formatDay(replyBy)} `}to ${blank(50)}</b><p class="soft">Tell us about any allergies or dietary needs.</p></div>`;
}

function invitation(occasion: Occasion, name?: string): Markup {
  const { party, pack } = occasion;
  const opening = personalised(pack.wording.openings[openingIndex(party, pack)] ?? '', party);
  const isWordy = party.inviteNote.length + party.venueName.length > 150;
  return markup`<div class="card stack centred">${garland(3)}${parade(artOf(party), isWordy ? 18 : 35)}
${name ? fitted(`${name}, you are invited!`, { width: WIDTH, height: 11, size: 5.5 }, 'guest accent') : markup`<p class="guest accent">${blank(55)}, you are invited!</p>`}
${fitted(partyTitle(party), { width: WIDTH, height: 19, size: 15 }, 'title')}
${fitted(opening, { width: WIDTH, height: 16, size: 4.2 })}${details(occasion)}</div>`;
}

/** One for each of these guests or, with none, a page to fill in by hand. */
export function invitations(occasion: Occasion, guests: Guest[]): Artwork {
  const cards =
    guests.length > 0
      ? guests.map((guest) => invitation(occasion, guest.childName))
      : timesOver(ON_A_PAGE, () => invitation(occasion));
  return {
    ...paged(cutOuts(cards, ON_A_PAGE, 1)),
    landscape: true,
    css: markup`.card{padding-bottom:6mm}
.guest{font-size:5.5mm;font-weight:600}
.details{padding:3mm;border-radius:4mm;background:var(--wash);font-size:5mm}
.day{font-size:6.5mm}
.clocks{font-size:3.4mm}
.write{margin-top:4mm;font-size:4.2mm}
.reply{font-size:3.6mm;line-height:1.6}`,
  };
}
