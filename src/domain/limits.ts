export const LIMITS = {
  parties: 100,
  /** Guests, tasks, expenses and every other list that a parent adds to, for one party. */
  records: 200,
  photos: 20,
  guestCount: 60,
  adults: 120,
  siblings: 9,
  spareBags: 60,
  age: 16,
  minDurationMin: 60,
  maxDurationMin: 24 * 60,
  nameLength: 30,
  titleLength: 80,
  noteLength: 500,
  reflectionLength: 2000,
  majorUnits: 9_999_999,
} as const;
