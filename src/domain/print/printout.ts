import { folded } from '@/domain/folded';

import { type Markup, markup } from './markup';
import { type Paper, paperSize, type Size } from './paper';

export type Artwork = {
  landscape?: boolean;
  css: Markup;
  body: Markup;
  /** Left out when the body flows over as many pages as it needs. */
  pageCount?: number;
  /** The colouring scene that the body shows through `#scene`. */
  scene?: string;
};

/** A document for any paper, before its fonts and pictures are put in. */
export type Printout = Artwork & { title: string };

/** Fonts and pictures are in base64, and the scene is SVG. */
export type PrintFiles = {
  fonts: { title: string; regular: string; strong: string };
  pictures: [code: string, data: string][];
  scene?: string;
};

type Inks = Record<'ink' | 'soft' | 'hairline' | 'caution' | 'accent' | 'wash', string>;
type Setting = { childName: string; paper: Paper; inks: Inks; flags: readonly string[] };

/** A page's measurements are in points, and the preview's width is in CSS pixels. */
export type PrintJob = {
  html: string;
  fileName: string;
  page: Size & { margin: number };
  previewWidth: number;
};

const MARGIN_MM = 12;
const PREVIEW_GAP_MM = 6;
/** A page that is exactly as tall as its paper can spill onto a blank one. */
const UNDERSIZE_MM = 1.5;

function inUnits(millimetres: number, perInch: number): number {
  return Math.round((millimetres / 25.4) * perInch);
}

export function picturesIn({ body }: Printout): string[] {
  const uses = body.html.match(/href="#art-[\w-]+/g) ?? [];
  return [...new Set(uses)].map((use) => use.replace('href="#art-', ''));
}

function lettering({ fonts }: PrintFiles): Markup {
  const face = (family: string, weight: number, data: string): Markup =>
    markup`@font-face{font-family:${family};font-weight:${weight};font-display:swap;src:url(data:font/ttf;base64,${data})}`;
  return markup`${face('Fraunces', 600, fonts.title)}${face('Figtree', 400, fonts.regular)}${face('Figtree', 600, fonts.strong)}
body{font:4mm/1.25 Figtree,Helvetica,Arial,sans-serif;color:var(--ink);overflow-wrap:anywhere;-webkit-text-size-adjust:none}
h1,h2,b{font-size:inherit;font-weight:600}
.title{font-family:Fraunces,Georgia,serif;font-weight:600}
.title,.centred{text-wrap:balance}
.label{font-size:3.4mm;font-weight:600;letter-spacing:.12em;text-transform:uppercase}
.accent,.label{color:var(--accent)}
.soft{color:var(--soft)}`;
}

function colouring({ inks, flags }: Setting): Markup {
  return markup`:root{--ink:${inks.ink};--soft:${inks.soft};--hairline:${inks.hairline};--caution:${inks.caution};--accent:${inks.accent};--wash:${inks.wash}}
${flags.map((colour, index) => markup`.flags>:nth-child(${flags.length}n+${index + 1}){fill:${colour};stroke:${colour}}`)}`;
}

function layout({ width, height }: Size, margin: number): Markup {
  return markup`@page{size:${width}mm ${height}mm;margin:${margin}mm 0}
*{box-sizing:border-box;margin:0;min-width:0;-webkit-print-color-adjust:exact;print-color-adjust:exact}
svg{display:block;flex:none}
.page,.flow{width:${width}mm;background:#fff}
.page{height:${height - UNDERSIZE_MM}mm;padding:10mm;overflow:hidden;break-inside:avoid}
.page+.page{break-before:page}
.flow{padding:0 16mm}
.stack{display:flex;flex-direction:column;height:100%}
.centred{align-items:center;justify-content:space-between;text-align:center}
.beside{display:flex;align-items:center;gap:4mm}
.grow{flex:1}
.cuts{display:grid;height:100%}
.cut{min-height:0;padding:3mm;outline:.2mm dashed #bbb;outline-offset:-.1mm}
.card{height:100%;border:.6mm solid var(--accent);border-radius:5mm;overflow:hidden}
.blank{display:inline-block;height:1.1em;border-bottom:.3mm solid var(--soft)}
@media screen{body{padding:${PREVIEW_GAP_MM}mm}.page+.page{margin-top:${PREVIEW_GAP_MM}mm}.page,.flow{border-radius:2mm}.flow{min-height:${height}mm;padding:${MARGIN_MM}mm 16mm}}`;
}

/** The finished HTML, which needs no other file. Each picture is in it once. */
export function printJob(printout: Printout, files: PrintFiles, setting: Setting): PrintJob {
  const size = paperSize(setting.paper, printout.landscape);
  const margin = printout.pageCount ? 0 : MARGIN_MM;
  const previewWidth = inUnits(size.width + 2 * PREVIEW_GAP_MM, 96);
  const name = `${setting.childName}: ${printout.title}`;

  const { html } = markup`<!doctype html><html lang="en-GB"><head><meta charset="utf-8">
<meta name="viewport" content="width=${previewWidth}">
<meta name="format-detection" content="telephone=no,date=no,address=no">
<title>${name}</title>
<style>${colouring(setting)}${layout(size, margin)}${lettering(files)}${printout.css}</style></head><body>
<svg width="0" height="0" aria-hidden="true" style="position:absolute"><defs>
${files.pictures.map(([code, data]) => markup`<image id="art-${code}" width="100" height="100" href="data:image/webp;base64,${data}"/>`)}
${files.scene && markup`<g id="scene">${{ html: files.scene }}</g>`}
</defs></svg>${printout.body}</body></html>`;

  return {
    html,
    previewWidth,
    fileName: (folded(name).match(/[a-z0-9]+/g) ?? []).join('-'),
    page: {
      width: inUnits(size.width, 72),
      height: inUnits(size.height, 72),
      margin: inUnits(margin, 72),
    },
  };
}
