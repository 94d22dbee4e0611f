import { expect, it } from 'vitest';

import { aGuest } from '#test/support/builders';

import { dietaryFlag, dietaryNote, hasDietaryNeed } from './guest';
import { readDietary } from './read';

const typedFor = (dietary: string) => aGuest('Ava', { dietary, needs: readDietary(dietary).needs });

it.each(['', ' - ', 'None.', 'n/a', 'No allergies', 'none that we know of', 'eats everything'])(
  'finds no need in %j',
  (dietary) => {
    expect(hasDietaryNeed(typedFor(dietary))).toBe(false);
    expect(dietaryFlag(typedFor(dietary))).toBeUndefined();
  },
);

it.each([
  ['nut allergy', 'Nuts'],
  ['peanuts', 'Peanuts'],
  ['dairy and gluten', 'Gluten +1'],
  ['eggs, nuts and kiwi', 'Nuts +2'],
  ['no kiwi', 'Kiwi'],
  ['has an EpiPen', 'See note'],
  ['allergies', 'See note'],
  ['not known', 'See note'],
  ['?', 'See note'],
])('flags %j as %s', (dietary, flag) => {
  expect(dietaryFlag(typedFor(dietary))).toBe(flag);
});

it('counts a chip without any text', () => {
  expect(dietaryFlag(aGuest('Ava', { needs: ['halal'] }))).toBe('Halal');
});

it('shows the note as typed, with the chips that it does not explain', () => {
  expect(dietaryNote(typedFor('no NUTS'))).toBe('no NUTS');
  expect(dietaryNote(aGuest('Ava', { dietary: 'GF', needs: ['vegan', 'gluten', 'soya'] }))).toBe(
    'GF · Soya, Vegan',
  );
  expect(dietaryNote(aGuest('Ava', { dietary: 'none', needs: ['eggs'] }))).toBe('Eggs');
});
