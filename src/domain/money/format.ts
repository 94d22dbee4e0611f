import { type Currency, CURRENCY_FACTS, minorPerUnit } from './currencies';

/** The party's currency and the device's locale. */
export type MoneyStyle = { currency: Currency; locale: string };

const formatters = new Map<string, Intl.NumberFormat>();

function formatterFor({ currency, locale }: MoneyStyle, decimals: number): Intl.NumberFormat {
  const key = `${locale} ${currency} ${decimals}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      currencyDisplay: 'code',
      numberingSystem: 'latn',
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  formatters.set(key, formatter);
  return formatter;
}

/** Hermes has no dependable `narrowSymbol`, so the locale places the code and the symbol replaces it. */
function withSymbol(units: number, style: MoneyStyle, decimals: number): string {
  const { symbol } = CURRENCY_FACTS[style.currency];
  return formatterFor(style, decimals)
    .format(units === 0 ? 0 : units)
    .replace(/[A-Z]{3}(\s?)/, (_, gap: string) => (symbol.length > 1 ? symbol + gap : symbol));
}

function inUnits(minor: number, currency: Currency): number {
  if (!Number.isInteger(minor)) throw new RangeError(`Money is whole minor units, not ${minor}.`);
  return minor / minorPerUnit(currency);
}

/** "£49.60". */
export function formatMoney(minor: number, style: MoneyStyle): string {
  return withSymbol(inUnits(minor, style.currency), style, CURRENCY_FACTS[style.currency].decimals);
}

/** An estimate in whole units: "£4". Anything that costs something is at least "£1". */
export function formatRoughMoney(minor: number, style: MoneyStyle): string {
  const units = Math.max(1, Math.round(Math.abs(minor) / minorPerUnit(style.currency)));
  return withSymbol(Math.sign(minor) * units, style, 0);
}

/** The marks that the device puts between thousands and before decimals. */
export function numberMarks(style: MoneyStyle): { grouping: string; decimal: string } {
  const sample = formatterFor(style, 2).format(1234567.89);
  return {
    grouping: /4(\D)5/.exec(sample)?.[1] ?? '',
    decimal: sample.includes('7,8') ? ',' : '.',
  };
}

/** Text for an input, which `readMoney` reads back exactly: "12.50", "200". */
export function moneyToField(minor: number, style: MoneyStyle): string {
  const units = inUnits(minor, style.currency);
  if (Number.isInteger(units)) return String(units);
  return units
    .toFixed(CURRENCY_FACTS[style.currency].decimals)
    .replace('.', numberMarks(style).decimal);
}
