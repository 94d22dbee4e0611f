import { timesOver } from './counting';
import { type Markup, markup } from './markup';
import type { Printout } from './printout';

/** At most 35 mm, beyond which a picture prints soft. */
export function picture(code: string, millimetres: number): Markup {
  return markup`<svg width="${millimetres}mm" height="${millimetres}mm" viewBox="0 0 100 100"><use href="#art-${code}"/></svg>`;
}

/** Pictures standing in a row, the first the largest and in the middle. */
export function parade([lead, ...others]: [string, ...string[]], millimetres: number): Markup {
  const [second, third, fourth, fifth] = others.map((code, index) =>
    picture(code, Math.round(millimetres * (index < 2 ? 0.6 : 0.4))),
  );
  return markup`<div class="beside" style="align-items:end;justify-content:center;gap:2mm">${[fourth, second, picture(lead, millimetres), third, fifth]}</div>`;
}

/** A line to write on. */
export function blank(millimetres: number): Markup {
  return markup`<span class="blank" style="width:${millimetres}mm"></span>`;
}

/** Flags across the full width, five to a swag. */
export function garland(swags: number): Markup {
  const flags = timesOver(swags * 5, (flag) => {
    const along = ((flag % 5) + 0.5) / 5;
    const place = `translate(${flag * 10 + 5} ${(16 * along * (1 - along)).toFixed(1)})`;
    return markup`<path d="M-3.5 1H3.5L0 8Z" transform="${place} rotate(${Math.round(18 - 36 * along)})"/>`;
  });
  return markup`<svg width="100%" viewBox="0 0 ${swags * 50} 13" stroke-linejoin="round"><g class="flags">${flags}</g><path d="M0 .3${'q25 8 50 0'.repeat(swags)}" fill="none" stroke="currentColor" stroke-width=".35"/></svg>`;
}

export function paged(pages: Markup[]): Pick<Printout, 'body' | 'pageCount'> {
  return {
    body: markup`${pages.map((page) => markup`<div class="page">${page}</div>`)}`,
    pageCount: pages.length,
  };
}

/** Pages of cards, with lines to cut along. */
export function cutOuts(cards: Markup[], columns: number, rows: number): Markup[] {
  const each = columns * rows;
  return timesOver(Math.ceil(cards.length / each), (page) => {
    const cuts = cards
      .slice(page * each, (page + 1) * each)
      .map((card) => markup`<div class="cut">${card}</div>`);
    return markup`<div class="cuts" style="grid-template:repeat(${rows},1fr)/repeat(${columns},1fr)">${cuts}</div>`;
  });
}
