import { accept, type Reading, refuse } from '@/domain/reading';

/** The digits on each side of the decimal mark. */
export type Figure = { whole: string; fraction: string };

/** Thousands ("1,250,000") or lakhs ("12,50,000"), with the same mark throughout. */
const GROUPED = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$|^[1-9]\d?(?:,\d\d)+,\d{3}$/;

/** Reads digits and separators. `groupingMark` settles "1,250" and "1.250". */
export function readFigure(text: string, groupingMark: string): Reading<Figure> {
  const [, before = text, mark = '', after = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const isLoneMark = /^\d*$/.test(before);

  if (GROUPED.test(text)) {
    if (isLoneMark && mark !== groupingMark) {
      return refuse(
        `“${text}” could mean thousands or decimals. Type ${before}${after}, or use at most 2 decimal places.`,
      );
    }
    return accept({ whole: text.replace(/\D/g, ''), fraction: '' });
  }
  if (isLoneMark || (GROUPED.test(before) && !before.includes(mark))) {
    return accept({ whole: before.replace(/\D/g, ''), fraction: after });
  }
  return refuse(
    `The commas, full stops or spaces in “${text}” are out of place. Check the amount.`,
  );
}
