import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium } from '@playwright/test';

import { launchOptions } from './lib/browser';

const FOLDER = 'assets/brand';
const PAPER = '#F9F5EE';
const INK = '#26221E';
const PALE_INK = '#F4F0E9';
const FLAG_COLOURS = ['#E8604C', '#F2B63C', '#3FA77A'];

// The mark is drawn about the origin, on a canvas 1,000 units square. The string is an arc, and
// each flag is one shape turned about that arc's centre.
const STRING = { radius: 1000, halfAngle: 24.2, width: 28, lowestY: -108 };
const FLAG = { halfAngle: 5.75, step: 14.7, drop: 325, rounding: 21 };

interface Artwork {
  file: string;
  pixels: number;
  scale: number;
  ink: string;
  /** The corner radius of the paper behind the mark. Without it the ground is clear. */
  paperRadius?: number;
  inkOnly?: boolean;
}

// Android may crop an adaptive icon to a circle of 66/108 of its width, and a splash to 192/200.
const ADAPTIVE_SCALE = 0.6;

const ARTWORKS: Artwork[] = [
  { file: 'icon.png', pixels: 1024, scale: 1, ink: INK, paperRadius: 0 },
  { file: 'icon-dark.png', pixels: 1024, scale: 1, ink: PALE_INK },
  { file: 'adaptive-foreground.png', pixels: 1024, scale: ADAPTIVE_SCALE, ink: INK },
  { file: 'adaptive-monochrome.png', pixels: 1024, scale: ADAPTIVE_SCALE, ink: INK, inkOnly: true },
  { file: 'splash.png', pixels: 1024, scale: 0.9, ink: INK },
  { file: 'splash-dark.png', pixels: 1024, scale: 0.9, ink: PALE_INK },
  { file: 'favicon.png', pixels: 192, scale: 1.1, ink: INK, paperRadius: 220 },
];

/** Where the circle of this radius about the string's centre is, this far round from the bottom. */
function pointAt(radius: number, degrees: number): string {
  const angle = (degrees * Math.PI) / 180;
  return `${radius * Math.sin(angle)} ${radius * Math.cos(angle)}`;
}

function sag(radius: number, halfAngle: number): string {
  return `M${pointAt(radius, -halfAngle)}A${radius} ${radius} 0 0 0 ${pointAt(radius, halfAngle)}`;
}

function drawFlag(colour: string, place: number): string {
  // The rounding stroke grows the flag, whose top edge must stay hidden behind the string.
  const top = STRING.radius - STRING.width / 3 + FLAG.rounding;
  return `<path d="${sag(top, FLAG.halfAngle)}L0 ${top + FLAG.drop}Z" fill="${colour}"
    stroke="${colour}" stroke-width="${FLAG.rounding * 2}" stroke-linejoin="round"
    transform="rotate(${(1 - place) * FLAG.step})"/>`;
}

function drawArtwork({ pixels, scale, ink, paperRadius, inkOnly }: Artwork): string {
  const paper =
    paperRadius === undefined
      ? ''
      : `<rect x="-500" y="-500" width="1000" height="1000" rx="${paperRadius}" fill="${PAPER}"/>`;
  const flags = FLAG_COLOURS.map((colour, place) => drawFlag(inkOnly ? ink : colour, place));
  return `<svg width="${pixels}" height="${pixels}" viewBox="-500 -500 1000 1000">
    ${paper}
    <g transform="scale(${scale}) translate(0 ${STRING.lowestY - STRING.radius})">
      ${flags.join('')}
      <path d="${sag(STRING.radius, STRING.halfAngle)}" fill="none" stroke="${ink}"
        stroke-width="${STRING.width}" stroke-linecap="round"/>
    </g>
  </svg>`;
}

async function writeArtworks(): Promise<void> {
  await mkdir(FOLDER, { recursive: true });
  const browser = await chromium.launch(launchOptions());
  try {
    const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
    for (const artwork of ARTWORKS) {
      await page.setContent(drawArtwork(artwork));
      const path = join(FOLDER, artwork.file);
      await page.locator('svg').screenshot({ path, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void writeArtworks();
