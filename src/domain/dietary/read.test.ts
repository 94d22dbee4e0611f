import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DIETARY_NEEDS } from '@/domain/packs/vocabulary';

import { NEED_LABELS, NUTS } from './labels';
import { needsAfterTyping, readDietary } from './read';

describe('readDietary', () => {
  it.each([
    ['nut allergy', NUTS, []],
    ['NO NUTS!', NUTS, []],
    ['nut-free', NUTS, []],
    ['no 🥜', NUTS, []],
    ['Severe nut allergy, carries an EpiPen', NUTS, []],
    ['cashews, peanuts fine', NUTS, []],
    ['tree nuts', ['tree-nuts'], []],
    ['Brazil nuts', ['tree-nuts'], []],
    ['peanut butter', ['peanuts'], []],
    ['peanut, butter', ['milk', 'peanuts'], []],
    ['coeliac', ['gluten'], []],
    ['GF/DF', ['gluten', 'milk'], []],
    ['can’t have cow’s milk', ['milk'], []],
    ['dairyfree', ['milk'], []],
    ['veggie', ['vegetarian'], []],
    ['shellfish', ['crustaceans', 'molluscs'], []],
    ['halal meat only', ['halal'], []],
    ['none', [], []],
    ['N/A', [], []],
    ['none except eggs', ['eggs'], []],
    ['nuts and kiwi', NUTS, ['kiwi']],
    ['coconut, nutmeg', [], ['coconut', 'nutmeg']],
    ['eggplant', [], ['eggplant']],
    ['egg plant or buckwheat', [], ['egg plant', 'buckwheat']],
    ['no pork', [], ['pork']],
    ['allergic to passion fruit', [], ['passion fruit']],
    ['seeds', ['sesame'], ['seeds']],
    ['卵', [], ['卵']],
  ])('reads %j', (typed, needs, unmatched) => {
    expect(readDietary(typed)).toEqual({ needs, unmatched });
  });

  it('finds exactly the chips and other foods of any list', () => {
    fc.assert(
      fc.property(
        fc.subarray([...DIETARY_NEEDS]),
        fc.subarray(['kiwi', 'coconut', 'broad beans']),
        fc.constantFrom(', ', ' and ', '/', ' & ', '\n', '; no '),
        (needs, unmatched, joiner) => {
          const typed = [...needs.map((need) => NEED_LABELS[need]), ...unmatched].join(joiner);
          expect(readDietary(typed)).toEqual({ needs, unmatched });
        },
      ),
      { numRuns: 500 },
    );
  });

  it('never misses a need among other text', () => {
    const noise = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(noise, fc.constantFrom(...DIETARY_NEEDS), noise, (before, need, after) => {
        expect(readDietary(`${before} ${NEED_LABELS[need]} ${after}`).needs).toContain(need);
      }),
      { numRuns: 2000 },
    );
  });

  it('leaves a megabyte unread, and says so', () => {
    expect(readDietary('nuts '.repeat(200_000))).toEqual({
      needs: [],
      unmatched: ['a note too long to read'],
    });
  });
});

describe('needsAfterTyping', () => {
  it('follows the words as they come and go', () => {
    expect(needsAfterTyping([], 'eg', 'egg')).toEqual(['eggs']);
    expect(needsAfterTyping(['eggs'], 'egg', 'eggp')).toEqual([]);
  });

  it('keeps the parent’s corrections', () => {
    expect(
      needsAfterTyping(['tree-nuts'], 'cashews, peanuts fine', 'cashews, peanuts fine, GF'),
    ).toEqual(['gluten', 'tree-nuts']);
    expect(needsAfterTyping(['milk', 'halal'], 'dairy', '')).toEqual(['halal']);
    expect(needsAfterTyping(['eggs'], '', 'eggplant')).toEqual(['eggs']);
  });

  it('changes no chip when a megabyte is pasted in or taken out', () => {
    const flood = `nuts ${'x'.repeat(1_000_000)}`;
    expect(needsAfterTyping(['peanuts'], 'nuts', flood)).toEqual(['peanuts']);
    expect(needsAfterTyping(['peanuts'], flood, 'nuts')).toEqual(['peanuts']);
  });
});
