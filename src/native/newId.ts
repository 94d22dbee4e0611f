import { getRandomValues } from 'expo-crypto';

/** 64 random bits. Every record repeats its party's id, so a UUID's length would add up. */
export function newId(): string {
  return Array.from(getRandomValues(new Uint32Array(2)), (bits) =>
    bits.toString(36).padStart(7, '0'),
  ).join('');
}
