export const CURRENCIES = [
  'GBP',
  'EUR',
  'USD',
  'CAD',
  'AUD',
  'NZD',
  'ZAR',
  'INR',
  'JPY',
  'CHF',
  'SEK',
  'NOK',
  'DKK',
  'SGD',
  'AED',
] as const;
export type Currency = (typeof CURRENCIES)[number];

type CurrencyFacts = {
  name: string;
  symbol: string;
  decimals: 0 | 2;
  /** Roughly what a £1 party item costs in this currency's shops. It is not an exchange rate. */
  priceFactor: number;
  /** What people type for the main unit, besides the symbol and the code, in lower case. */
  unitWords: readonly string[];
  /** What people type for a hundredth, as in "99p". */
  minorWords: readonly string[];
};

const CENTS = ['c', '¢', 'ct', 'cent', 'cents'];

function dollar(name: string, priceFactor: number, signs: string[]): CurrencyFacts {
  const unitWords = [...signs, 'dollar', 'dollars', 'bucks'];
  return { name, symbol: '$', decimals: 2, priceFactor, unitWords, minorWords: CENTS };
}

function crown(name: string, priceFactor: number, unitWords: string[]): CurrencyFacts {
  return { name, symbol: 'kr', decimals: 2, priceFactor, unitWords, minorWords: ['öre', 'øre'] };
}

export const CURRENCY_FACTS: Record<Currency, CurrencyFacts> = {
  GBP: {
    name: 'British pound',
    symbol: '£',
    decimals: 2,
    priceFactor: 1,
    unitWords: ['pound', 'pounds', 'quid'],
    minorWords: ['p', 'pence'],
  },
  EUR: {
    name: 'Euro',
    symbol: '€',
    decimals: 2,
    priceFactor: 1.2,
    unitWords: ['euro', 'euros'],
    minorWords: CENTS,
  },
  USD: dollar('US dollar', 1.5, ['us$']),
  CAD: dollar('Canadian dollar', 1.9, ['ca$', 'c$']),
  AUD: dollar('Australian dollar', 2.1, ['au$', 'a$']),
  NZD: dollar('New Zealand dollar', 2.3, ['nz$']),
  ZAR: {
    name: 'South African rand',
    symbol: 'R',
    decimals: 2,
    priceFactor: 18,
    unitWords: ['rand'],
    minorWords: CENTS,
  },
  INR: {
    name: 'Indian rupee',
    symbol: '₹',
    decimals: 2,
    priceFactor: 55,
    unitWords: ['rs', 'rupee', 'rupees'],
    minorWords: ['paise'],
  },
  JPY: {
    name: 'Japanese yen',
    symbol: '¥',
    decimals: 0,
    priceFactor: 170,
    unitWords: ['yen', '円'],
    minorWords: [],
  },
  CHF: {
    name: 'Swiss franc',
    symbol: 'CHF',
    decimals: 2,
    priceFactor: 1.7,
    unitWords: ['fr', 'franc', 'francs'],
    minorWords: ['rp', 'ct'],
  },
  SEK: crown('Swedish krona', 14, ['krona', 'kronor']),
  NOK: crown('Norwegian krone', 17, ['krone', 'kroner']),
  DKK: crown('Danish krone', 10, ['krone', 'kroner']),
  SGD: dollar('Singapore dollar', 1.9, ['sg$', 's$']),
  AED: {
    name: 'UAE dirham',
    symbol: 'AED',
    decimals: 2,
    priceFactor: 5,
    unitWords: ['dh', 'dhs', 'dirham', 'dirhams'],
    minorWords: ['fils'],
  },
};

export function minorPerUnit(currency: Currency): number {
  return 10 ** CURRENCY_FACTS[currency].decimals;
}

/** Rounds to a whole minor unit, without making something that has a price free. */
function roundedPrice(minor: number): number {
  return minor > 0 ? Math.max(1, Math.round(minor)) : Math.round(minor);
}

/** A pack's price estimate, in the minor units of the party's currency. */
export function fromPence(pence: number, currency: Currency): number {
  const minorPerPound = Math.round(CURRENCY_FACTS[currency].priceFactor * minorPerUnit(currency));
  return roundedPrice((pence * minorPerPound) / 100);
}

/** The same figure in another currency: £200 becomes $200 or ¥200. */
export function atFaceValue(minor: number, from: Currency, to: Currency): number {
  return roundedPrice((minor * minorPerUnit(to)) / minorPerUnit(from));
}
