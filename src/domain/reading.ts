import { type Day, isDay } from './calendar';

/** What came of reading something that a parent typed: a value, or a message that names the cause. */
export type Reading<Value> = { ok: true; value: Value } | { ok: false; error: string };

/** A reading for each of a form's values. */
export type Readings<Values> = { [Name in keyof Values]-?: Reading<Values[Name]> };

export function accept<Value>(value: Value): Reading<Value> {
  return { ok: true, value };
}

export function refuse(error: string): Reading<never> {
  return { ok: false, error };
}

/** Trims the text. With `whenEmpty`, an answer is required and that is the message. */
export function readText(typed: string, maxLength: number, whenEmpty?: string): Reading<string> {
  const text = typed.trim();
  if (whenEmpty && !text) return refuse(whenEmpty);
  if (text.length > maxLength) {
    return refuse(`Keep this to ${maxLength} characters. It has ${text.length}.`);
  }
  return accept(text);
}

export function readWholeNumber(typed: string, min: number, max: number): Reading<number> {
  const value = /^\d+$/.test(typed.trim()) ? Number(typed) : NaN;
  return value >= min && value <= max
    ? accept(value)
    : refuse(`Enter a whole number from ${min} to ${max}.`);
}

/** Years are held to this century, because a browser's date field passes on 0027 as it is typed. */
export function readDay(typed: string): Reading<Day> {
  if (!typed) return refuse('Choose a date.');
  return isDay(typed) && typed.startsWith('20') ? accept(typed) : refuse('Check the year.');
}
