import type { TimeFormat } from './calendar';
import { formatMoney, formatRoughMoney, type MoneyStyle } from './money/format';

/** How one party's money and times are written on this device. */
export type Formats = MoneyStyle & {
  time: TimeFormat;
  money: (minor: number) => string;
  /** "about £4", or "free". */
  estimate: (minor: number) => string;
};

export function formatsFor(style: MoneyStyle, time: TimeFormat): Formats {
  return {
    ...style,
    time,
    money: (minor) => formatMoney(minor, style),
    estimate: (minor) => (minor > 0 ? `about ${formatRoughMoney(minor, style)}` : 'free'),
  };
}
