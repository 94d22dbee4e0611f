import { type Markup, markup } from './markup';
import { garland, picture } from './parts';
import type { Printout } from './printout';

type PrintedRow = {
  text: string;
  /** A short column before the text, such as a time or a quantity. */
  lead?: string;
  art?: string;
  detail?: string;
  warning?: string;
  trailing?: string;
  /** Draws a box, which is ticked if true. */
  tick?: boolean;
};

type PrintedSection = { heading: string; aside?: string; rows: PrintedRow[] };

type PrintedList = {
  title: string;
  subtitle: string;
  art?: string;
  /** A section with no rows is left out. */
  sections: PrintedSection[];
  footnote?: string;
};

function tickBox(ticked: boolean): Markup {
  return markup`<svg class="tick" viewBox="0 0 20 20"><rect x="1" y="1" width="18" height="18" rx="5"/>${ticked && markup`<path d="M5 10l4 4 6-8" stroke-width="2"/>`}</svg>`;
}

function line(classes: string, text: string | undefined): Markup | undefined {
  return text ? markup`<p class="${classes}">${text.replace(/\s*\n\s*/g, ' · ')}</p>` : undefined;
}

function row({ text, lead, art, detail, warning, trailing, tick }: PrintedRow): Markup {
  return markup`<div class="row">${tick !== undefined && tickBox(tick)}${line('lead accent', lead)}${art && picture(art, 7)}
<div class="grow">${line('text', text)}${line('warning', warning)}${line('detail', detail)}</div>${line('trailing', trailing)}</div>`;
}

/** A heading is bound to its first row, so that it never ends a page. */
function section({ heading, aside, rows }: PrintedSection): Markup | undefined {
  const [first, ...rest] = rows.map(row);
  return (
    first &&
    markup`<div class="opening"><div class="beside"><h2 class="label grow">${heading}</h2>${line('trailing', aside)}</div>${first}</div>${rest}`
  );
}

/** A list that flows over as many pages as it needs, and splits no row. */
export function listPrintout({ title, subtitle, art, sections, footnote }: PrintedList): Printout {
  return {
    title,
    body: markup`<div class="flow">${garland(6)}<div class="beside top"><div class="grow"><h1 class="title">${title}</h1>${line('soft', subtitle)}</div>${art && picture(art, 18)}</div>
${sections.map(section)}${line('footnote detail', footnote)}</div>`,
    css: markup`h1{font-size:10mm}
.top{margin-top:2mm}
.opening,.row,.footnote{break-inside:avoid}
.opening,.footnote{padding-top:3mm}
.opening>.beside{padding:1.5mm 3mm;border-radius:2mm;background:var(--wash)}
.row{display:flex;gap:3mm;padding:1.8mm 3mm;border-top:.25mm solid var(--hairline)}
.opening .row{border:0}
.tick{width:5mm;height:5mm;fill:none;stroke:var(--ink);stroke-linecap:round}
.text,.lead,.warning{font-weight:600}
.lead,.trailing{flex:none;font-variant-numeric:tabular-nums}
.lead{width:20mm}
.trailing{max-width:50mm;text-align:right}
.detail,.trailing{font-size:3.5mm}
.warning{margin:.5mm 0;padding-left:2mm;border-left:1mm solid;color:var(--caution)}`,
  };
}
