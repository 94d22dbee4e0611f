import fc from 'fast-check';
import { expect, test } from 'vitest';

import { whatsAppLink } from './link';

const arriving = (text: string) => new URL(whatsAppLink(text)).searchParams.get('text');

test('escapes everything that means something in a link', () => {
  expect(whatsAppLink('A&B #1 +2\n🦖')).toBe(
    'whatsapp://send?text=A%26B%20%231%20%2B2%0A%F0%9F%A6%96',
  );
});

test('any text arrives intact', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(arriving(text)).toBe(text);
    }),
  );
});

test.each([
  ['Roar \uD83E', 'Roar '],
  ['\uDD96 roar', ' roar'],
  ['\uD83E🦖\uDD96', '🦖'],
])('drops half an emoji (%#)', (text, whole) => {
  expect(arriving(text)).toBe(whole);
});
