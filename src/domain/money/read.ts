import { LIMITS } from '@/domain/limits';
import { accept, type Reading, readWholeNumber, refuse } from '@/domain/reading';

import { CURRENCIES, type Currency, CURRENCY_FACTS, minorPerUnit } from './currencies';
import { type Figure, readFigure } from './figure';
import {
  formatMoney,
  formatRoughMoney,
  type MoneyStyle,
  moneyToField,
  numberMarks,
} from './format';

/** What `count` items cost together. */
type Price = { costMinor: number; count: number };

const MAX_TYPED_LENGTH = 60;
const MAX_PACK_SIZE = 1000;
const TOO_LONG = 'That is too long for an amount. Enter just the number.';

function tidied(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

function namesUnit(sign: string, currency: Currency): boolean {
  const { symbol, unitWords } = CURRENCY_FACTS[currency];
  return [currency, symbol, currency + symbol, ...unitWords].some(
    (word) => word.toLowerCase() === sign.toLowerCase(),
  );
}

function namesMinor(sign: string, currency: Currency): boolean {
  return CURRENCY_FACTS[currency].minorWords.includes(sign.toLowerCase());
}

function belongsTo(sign: string, currency: Currency): boolean {
  return namesUnit(sign, currency) || namesMinor(sign, currency);
}

function refuseAsNoAmount(style: MoneyStyle): Reading<never> {
  return refuse(`Enter one amount in numbers, such as ${moneyToField(1250, style)}.`);
}

function refuseSign(sign: string, style: MoneyStyle): Reading<never> {
  if (!CURRENCIES.some((currency) => belongsTo(sign, currency))) return refuseAsNoAmount(style);
  return refuse(`“${sign}” is another currency. Enter the amount in ${style.currency}.`);
}

function inMinorUnits(
  { whole, fraction }: Figure,
  signs: string[],
  style: MoneyStyle,
): Reading<number> {
  const { name, decimals } = CURRENCY_FACTS[style.currency];
  const minorSign = signs.find((sign) => namesMinor(sign, style.currency));
  const hasUnit = signs.some((sign) => namesUnit(sign, style.currency));

  if (minorSign && !hasUnit && !fraction) return accept(Number(whole));
  // "£1.50p" is clear, but "0.99p" and "£99p" are not.
  if (minorSign && !(hasUnit && fraction.length === decimals)) {
    return refuse(
      `That could mean two amounts. Type it like 99${minorSign} or ${moneyToField(99, style)}.`,
    );
  }
  if (decimals === 0 && Number(fraction) > 0) {
    return refuse(`The ${name} has no decimal places. Enter a whole number.`);
  }
  if (fraction.length > 2) return refuse('That has too many decimal places. Use at most 2.');
  return accept(Number(whole + fraction.padEnd(decimals, '0').slice(0, decimals)));
}

/** An amount as people type it, in minor units: "12", "£12.50", "12,50", "1,250.00", "99p". */
export function readMoney(typed: string, style: MoneyStyle): Reading<number> {
  if (typed.trim().length > MAX_TYPED_LENGTH) return refuse(TOO_LONG);
  const text = tidied(typed)
    // "500/-" and "50,-" are whole amounts, and the dot of "Rs.50" is no decimal mark.
    .replace(/(\d)[/,.:]-$/, '$1')
    .replace(/(rs|kr|fr|dhs?)\./i, '$1 ');
  if (!text) return refuse('Enter an amount');
  if (/^\D*-\D*\d|\d ?-$|^\(.*\d.*\)$/.test(text)) {
    return refuse("An amount can't be negative. Enter 0 or more.");
  }

  const [, before, digits, after] =
    /^([^\d.,]*)([.,]?\d(?:[\d.,' ]*[\d.,])?)([^\d.,]*)$/.exec(text) ?? [];
  if (!digits) return refuseAsNoAmount(style);
  const signs = `${before} ${after}`.split(' ').filter(Boolean);
  const straySign = signs.find((sign) => !belongsTo(sign, style.currency));
  if (straySign) return refuseSign(straySign, style);

  const figure = readFigure(digits, numberMarks(style).grouping);
  const amount = figure.ok ? inMinorUnits(figure.value, signs, style) : figure;
  const most = LIMITS.majorUnits * minorPerUnit(style.currency);
  if (amount.ok && amount.value > most) {
    return refuse(`That is too large. Enter up to ${formatRoughMoney(most, style)}.`);
  }
  return amount;
}

const COUNT = /^#?\d+$/;
const PACK = '(?:pack|packet|pk|box|bag|set|tub)';
const PACK_OF = new RegExp(`(?:\\b(?:a|per) )?\\b${PACK} of (\\d+)`, 'i');
const PIECES = new RegExp(`(?:\\ba )?(\\d+)[ -]?(?:${PACK}|pcs|pieces|items)\\b`, 'i');

/** Splits a price into its one or two figures. A figure that the words call a count gets a "#". */
function priceParts(text: string): string[] {
  return text
    .replace(/ ?(?:\/ ?)?(?:each|ea|apiece|per (?:item|piece|unit))\.?$/i, '')
    .replace(/\bhalf a dozen\b/i, '#6')
    .replace(/\b(?:a|per) dozen\b/i, '#12')
    .replace(PACK_OF, '#$1')
    .replace(PIECES, '#$1')
    .replace(/ ?\((#\d+|for #?\d+)\)/i, ' $1')
    .replace(/^(#\d+),? (?!for )|,? (?:(?:for|per|\/) )?(?=#)/i, '$1/')
    .split(/ ?(?:for|per|\/(?!-)) ?/i);
}

/** A price for one item or for a pack: "0.15", "15p each", "£2.00 for 12", "12 for £2", "2/12". */
export function readPrice(typed: string, style: MoneyStyle): Reading<Price> {
  if (typed.trim().length > MAX_TYPED_LENGTH) return refuse(TOO_LONG);
  const text = tidied(typed);
  const { symbol } = CURRENCY_FACTS[style.currency];

  const [, left, right] = /^(\d+) ?for ?(\d+)$/i.exec(text) ?? [];
  if (left !== right) {
    return refuse(
      `Either number could be the price. Type “${symbol}${left} for ${right}” or “${left} for ${symbol}${right}”.`,
    );
  }

  const [first = '', second = '#1', ...extra] = priceParts(text);
  const isCountFirst =
    COUNT.test(first) && second !== '' && (first.startsWith('#') || !COUNT.test(second));
  const [costText, countText] = isCountFirst ? [second, first] : [first, second];
  if (extra.length > 0 || !COUNT.test(countText) || costText.includes('#')) {
    return refuse(
      `Enter the price of one, or of a pack, such as “${formatMoney(200, style)} for 12”.`,
    );
  }

  const cost = readMoney(costText, style);
  if (!cost.ok) return cost;
  const count = readWholeNumber(countText.replace('#', ''), 1, MAX_PACK_SIZE);
  if (!count.ok) return refuse(`A pack holds from 1 to ${MAX_PACK_SIZE} items. Check the number.`);
  return accept({ costMinor: cost.value, count: count.value });
}
