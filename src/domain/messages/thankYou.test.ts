import { expect, test } from 'vitest';

import { aGuest, aParty, packOf } from '#test/support/builders';

import { thankYouMessage } from './thankYou';

const pack = packOf();
const paragraphs = (giftNote: string) =>
  thankYouMessage(aParty(), pack, aGuest('Ben', { giftNote })).split('\n\n');

test.each([
  ['a kite', 'a kite.'],
  ['Roller skates!', 'Roller skates!'],
  ['Book\nand  stickers', 'Book and stickers.'],
  ['Notebook', 'Notebook.'],
])('names the gift %j', (giftNote, gift) => {
  expect(paragraphs(giftNote)[2]).toBe(`I love what you gave me, too: ${gift}`);
});

test.each(['', 'None', 'no gift.', 'N/A', '-', '?'])('names no gift for %j', (giftNote) => {
  expect(paragraphs(giftNote)).toEqual(['Dear Ben,', pack.wording.thankYou, 'Love from Mia']);
});
