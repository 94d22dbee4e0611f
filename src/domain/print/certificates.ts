import { formatDay } from '@/domain/calendar';
import { artOf } from '@/domain/packs/catalogue';
import type { Pack } from '@/domain/packs/schema';
import type { Party } from '@/domain/records/party';

import type { Child } from './children';
import { fitted } from './fit';
import { type Markup, markup } from './markup';
import { blank, garland, paged, parade, picture } from './parts';
import type { Artwork } from './printout';

const MEDAL = '1f3c5';

function certificate(party: Party, { name }: Child, award: string): Markup {
  return markup`<div class="frame"><div class="card stack centred">${garland(5)}
${parade(artOf(party), 34)}
<p class="label">This certificate goes to</p>
${name ? fitted(name, { width: 220, height: 30, size: 23 }, 'title') : markup`<p class="unnamed">${blank(170)}</p>`}
<div class="ribbon">${fitted(award, { width: 180, height: 14, size: 11 }, 'title accent')}</div>
${fitted(`Awarded at ${party.childName}'s birthday party`, { width: 220, height: 8, size: 5.5 })}
<div class="beside foot"><div><b>${formatDay(party.date, 'long')} ${party.date.slice(0, 4)}</b><p class="label">Date</p></div>${picture(MEDAL, 24)}<div><p class="label">Signed</p></div></div>
</div></div>`;
}

/** The pack's awards are handed round in turn. */
export function certificates(party: Party, pack: Pack, children: Child[]): Artwork {
  const awards = pack.wording.certificates;
  return {
    ...paged(
      children.map((child, index) =>
        certificate(party, child, awards[index % awards.length] ?? ''),
      ),
    ),
    landscape: true,
    css: markup`.frame{height:100%;padding:4mm;border-radius:9mm;background:var(--wash)}
.card{padding-bottom:8mm;background:#fff}
.card>.label{font-size:4.6mm}
.unnamed{font-size:16mm}
.ribbon{padding:3mm 12mm;background:var(--wash);clip-path:polygon(0 0,100% 0,97% 50%,100% 100%,0 100%,3% 50%)}
.foot{align-items:end;gap:16mm;font-size:4.6mm}
.foot>div{width:76mm}
.foot .label{margin-top:1mm;padding-top:1.5mm;border-top:.3mm solid var(--soft)}`,
  };
}
