import { artOf } from '@/domain/packs/catalogue';
import type { Party } from '@/domain/records/party';

import type { Child } from './children';
import { fitted } from './fit';
import { type Markup, markup } from './markup';
import { blank, cutOuts, paged, picture } from './parts';
import type { Artwork } from './printout';

const WORDS_MM = 54;

function tag(party: Party, { name }: Child, art: string): Markup {
  return markup`<div class="card beside"><div class="stub stack centred"><span class="hole"></span>${picture(art, 23)}</div>
<div>${name ? fitted(name, { width: WORDS_MM, height: 22, size: 10 }, 'title accent') : markup`<p class="unnamed">${blank(WORDS_MM - 2)}</p>`}
${fitted(['Thank you for coming!', `Love from ${party.childName}`], { width: WORDS_MM, height: 19, size: 3.8 })}</div></div>`;
}

export function nameTags(party: Party, children: Child[]): Artwork {
  const art = artOf(party);
  const tags = children.map((child, index) => tag(party, child, art[index % art.length] ?? art[0]));
  return {
    ...paged(cutOuts(tags, 2, 5)),
    css: markup`.card{gap:3mm}
.stub{flex:none;width:28mm;padding:4mm 0 8mm;background:var(--wash)}
.hole{width:5mm;height:5mm;border:.3mm solid var(--accent);border-radius:50%;background:#fff}
.unnamed{font-size:10mm}`,
  };
}
