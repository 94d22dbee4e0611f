import { expect, it } from 'vitest';

import { aGuest } from '#test/support/builders';
import { ALLERGENS } from '@/domain/packs/vocabulary';

import { clashingNeeds, dietaryWarnings } from './match';

it.each(ALLERGENS)('matches %s to its own chip alone', (allergen) => {
  expect(clashingNeeds({ needs: [...ALLERGENS] }, { allergens: [allergen] })).toEqual([allergen]);
});

it.each([
  [{}, []],
  [{ allergens: ['fish'] }, ['vegetarian', 'vegan']],
  [{ allergens: ['molluscs'] }, ['vegetarian', 'vegan', 'kosher']],
  [{ allergens: ['milk'] }, ['vegan']],
  [{ allergens: ['eggs'] }, ['vegan']],
  [{ exclusions: ['honey'] }, ['vegan']],
  [{ exclusions: ['alcohol'] }, ['halal']],
  [{ exclusions: ['meat'] }, ['vegetarian', 'vegan', 'halal', 'kosher']],
  [{ exclusions: ['gelatine'] }, ['vegetarian', 'vegan', 'halal', 'kosher']],
] as const)('matches %j to the diets %j', (contents, diets) => {
  expect(clashingNeeds({ needs: ['vegetarian', 'vegan', 'halal', 'kosher'] }, contents)).toEqual(
    diets,
  );
});

it('warns once a cause, for everyone who has not said no', () => {
  const guests = [
    aGuest('Ava', { needs: ['vegetarian'], rsvp: 'maybe' }),
    aGuest('Leo', { needs: ['vegetarian'], rsvp: 'pending' }),
    aGuest('Dev', { needs: ['gluten', 'halal'] }),
    aGuest('Zoe', { needs: ['gluten'], rsvp: 'no' }),
  ];
  expect(dietaryWarnings(guests, { allergens: ['gluten'], exclusions: ['gelatine'] })).toEqual([
    'Gluten: check for Dev',
    'Not vegetarian: check for Ava and Leo',
    'May not be halal: check for Dev',
  ]);
});

it('joins the two nut warnings only when they name the same children', () => {
  const ava = aGuest('Ava', { needs: ['peanuts', 'tree-nuts'] });
  const contents = { allergens: ['peanuts', 'tree-nuts'] } as const;
  expect(dietaryWarnings([ava], contents)).toEqual(['Nuts: check for Ava']);
  expect(dietaryWarnings([ava, aGuest('Leo', { needs: ['peanuts'] })], contents)).toEqual([
    'Peanuts: check for Ava and Leo',
    'Tree nuts: check for Ava',
  ]);
});
