export const PAPER_LABELS = { a4: 'A4', letter: 'Letter' };

export type Paper = keyof typeof PAPER_LABELS;
/** In millimetres. */
export type Size = { width: number; height: number };

const UPRIGHT: Record<Paper, Size> = {
  a4: { width: 210, height: 297 },
  letter: { width: 215.9, height: 279.4 },
};

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function paperOfRegion(region: string | null): Paper {
  return LETTER_REGIONS.includes(region ?? '') ? 'letter' : 'a4';
}

export function paperSize(paper: Paper, landscape = false): Size {
  const { width, height } = UPRIGHT[paper];
  return landscape ? { width: height, height: width } : { width, height };
}
