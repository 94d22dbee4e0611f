import type { Venue } from '@/domain/packs/vocabulary';

/** The drawing's size, in the units of every figure here. */
export const SHEET = { width: 320, height: 224 };

export type Box = [x: number, y: number, width: number, height: number];

export type Zone = {
  label: string;
  /** Without one, the zone shows the party's own picture. */
  art?: string;
  /** Open floor to play on, a table with stools, or a spot set aside. */
  shape: 'open' | 'table' | 'spot';
  box: Box;
};

export type Floor = {
  /** Says in words what the drawing shows. */
  caption: string;
  /** SVG paths. */
  walls?: string;
  doors?: string;
  boundary?: string;
  /** Where the way in crosses the bottom edge. */
  entranceX: number;
  zones: Zone[];
  scenery?: { art: string; box: Box }[];
};

const CRAFT = { label: 'Craft', art: '1f3a8', shape: 'table' } as const;
const FOOD = { label: 'Food', art: '1f96a', shape: 'table' } as const;
const CAKE = { label: 'Cake', art: '1f382', shape: 'spot' } as const;
const QUIET = { label: 'Quiet spot', art: '1f9f8', shape: 'spot' } as const;
const COATS = { label: 'Coats', art: '1f9e5', shape: 'spot' } as const;
const BAGS = { label: 'Bags', art: '1f6cd-fe0f', shape: 'spot' } as const;
const GIFTS = { label: 'Gifts', art: '1f381', shape: 'spot' } as const;
const GAMES = { label: 'Games', shape: 'open' } as const;

export const FLOORS: Record<Venue, Floor> = {
  home: {
    caption:
      'Games in the living room, craft and food in the kitchen, and coats and bags by the front door.',
    walls: 'M142 214H3V3H317V214H178M176 3V96M3 150H112M144 150H190M222 150H317M176 128V150',
    doors: 'M142 214V180A34 34 0 0 1 176 214',
    entranceX: 160,
    zones: [
      { ...GAMES, box: [12, 12, 155, 78] },
      { ...QUIET, box: [12, 97, 88, 46] },
      { ...FOOD, box: [188, 22, 117, 50] },
      { ...CRAFT, shape: 'spot', box: [188, 92, 56, 48] },
      { ...CAKE, box: [250, 92, 56, 48] },
      { ...COATS, box: [12, 158, 58, 48] },
      { ...GIFTS, box: [76, 158, 58, 48] },
      { ...BAGS, box: [188, 158, 56, 48] },
      { label: 'Toilet', art: '1f6bb', shape: 'spot', box: [250, 158, 56, 48] },
    ],
  },
  hall: {
    caption:
      'Games at one end and tables at the other, with the cake in the kitchen and one door to watch.',
    walls: 'M142 214H3V3H317V214H178M250 214V150H262M294 150H317',
    doors: 'M142 214V180A34 34 0 0 1 176 214',
    entranceX: 160,
    zones: [
      { label: 'Music', art: '1f941', shape: 'spot', box: [12, 12, 58, 46] },
      { label: 'Adults', art: '1fa91', shape: 'spot', box: [76, 12, 58, 46] },
      { ...QUIET, box: [232, 12, 76, 46] },
      { ...GAMES, box: [12, 65, 152, 86] },
      { ...CRAFT, box: [148, 20, 72, 44] },
      { ...FOOD, box: [180, 88, 126, 44] },
      { ...COATS, box: [12, 158, 58, 48] },
      { ...GIFTS, box: [76, 158, 58, 48] },
      { ...BAGS, box: [186, 158, 56, 48] },
      { ...CAKE, box: [258, 158, 51, 48] },
    ],
  },
  outdoor: {
    caption:
      'Games on open ground inside a marked edge, with the picnic and your base in the shade.',
    boundary: 'M138 214H44Q6 214 6 176V52Q6 14 44 14H276Q314 14 314 52V176Q314 214 276 214H182',
    entranceX: 160,
    zones: [
      { ...GAMES, box: [18, 28, 146, 118] },
      { label: 'Picnic', art: '1f9fa', shape: 'table', box: [178, 52, 122, 44] },
      { label: 'Drinks', art: '1f4a7', shape: 'spot', box: [174, 111, 54, 44] },
      { ...QUIET, box: [233, 111, 74, 44] },
      { ...CRAFT, shape: 'spot', box: [30, 156, 76, 48] },
      { label: 'Base', art: '26f1-fe0f', shape: 'spot', box: [214, 161, 76, 46] },
    ],
    scenery: [
      { art: '1f333', box: [186, 0, 38, 38] },
      { art: '1f332', box: [228, 2, 34, 34] },
      { art: '1f333', box: [268, -4, 48, 48] },
      { art: '1f6a9', box: [10, 4, 22, 22] },
      { art: '1f6a9', box: [2, 176, 22, 22] },
      { art: '1f6a9', box: [130, 193, 22, 22] },
      { art: '1f6a9', box: [180, 193, 22, 22] },
    ],
  },
};
