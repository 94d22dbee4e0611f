import fc from 'fast-check';
import { expect, test } from 'vitest';

import { contactsIn, saysMoreThanContacts } from './contacts';

const linksIn = (note: string) => contactsIn(note).map(({ href }) => href);

test.each([
  ['Mum, 07700 900123', '07700900123'],
  ['Tel:07700900123.', '07700900123'],
  ['(020) 7946 0958', '02079460958'],
  ['0113 - 496 - 0123', '01134960123'],
  ['07700  900123', '07700900123'],
  ['+44 (0)20 7946 0958', '+442079460958'],
  ['(+44) 07700 900123', '+447700900123'],
  ['0044 7700 900123', '00447700900123'],
  ['\u202a+44\u00a07700\u00a0900123\u202c', '+447700900123'],
  ['+1 (202) 555\u20110123', '+12025550123'],
  ['+12025550123', '+12025550123'],
  ['1-800-555-0199', '18005550199'],
  ['202.555.0123', '2025550123'],
  ['555-0123', '5550123'],
  ['06.39.98.12.34', '0639981234'],
  ['06 39 98 12 34', '0639981234'],
  ['+33 6 39 98 12 34', '+33639981234'],
  ['0491 570 006', '0491570006'],
  ['+91 987 654 3210', '+919876543210'],
  ['０７７００ ９００１２３', '07700900123'],
  ['020 7946 0958 ext 12', '02079460958'],
  ['Flat 2 07700 900123', '07700900123'],
  ['07700 900123 12 High Street', '07700900123'],
  ['07700 900123 (9-5)', '07700900123'],
  ['0491 570 006 9am-5pm', '0491570006'],
  ['£50 07700 900123', '07700900123'],
  ['07700 900123 £50', '07700900123'],
  ['30/01/2027 07700 900123', '07700900123'],
  ['LS1 4AP 0113 496 0123', '01134960123'],
  ['CA 90210 310-555-0123', '3105550123'],
  ['Phone 1:07700 900123', '07700900123'],
  ['£50,07700 900123', '07700900123'],
  ['To order 07700 900123', '07700900123'],
])('%s rings %s', (note, number) => {
  expect(linksIn(note)).toEqual([`tel:${number}`]);
});

test.each([
  '',
  'Dad, at the school gate',
  '30/01/2027, 30.01.2027, 30-01-27, 30 01 2027 or 2027-01-30 14:00',
  '30.01.2027-31.01.2027 or 30.01.27-31.01.27',
  'Open 0900-1700, party 14.00-16.00',
  '£1,250.00, ¥1500000, 1500000 yen, Rs. 2500000 or 1 500 000',
  'SW1A 1AA, 90210-1234 or 560001',
  'Sort code 12-34-56, account no. 12345678',
  'Order no 12345678, ref: 20270130, INV-2027001, #1234567',
  'GB33 BUKB 2020 1555 5555 55',
  '1234 5678 9012 3456 7890',
  'https://example.com/p/07700900123 or example.com/1234567890',
  '@magicmarvo, jo@home',
])('"%s" has nothing to tap', (note) => {
  expect(contactsIn(note)).toEqual([]);
});

test('gives each contact once, as written and in order', () => {
  expect(
    contactsIn('Jo (07700 900123) <Jo@example.com>, 020 7946 0958 07700900123, jo@example.com.'),
  ).toEqual([
    { kind: 'phone', label: '07700 900123', href: 'tel:07700900123' },
    { kind: 'email', label: 'Jo@example.com', href: 'mailto:Jo@example.com' },
    { kind: 'phone', label: '020 7946 0958', href: 'tel:02079460958' },
  ]);
});

test.each([
  ['mailto:jo@example.com?subject=Hi&bcc=sam@example.com', 'mailto:jo@example.com'],
  ['tom&jo+cake@example.co.uk', 'mailto:tom%26jo%2Bcake@example.co.uk'],
  ['jo%0Abcc@example.com', 'mailto:jo%250Abcc@example.com'],
  ['o’neil@example.com', "mailto:o'neil@example.com"],
  ['07700900123@example.com', 'mailto:07700900123@example.com'],
  ['sms:07700900123;ext=1', 'tel:07700900123'],
  ['*21*07700900123#', 'tel:07700900123'],
])('%s adds nothing to its link', (note, href) => {
  expect(linksIn(note)).toEqual([href]);
});

test('any note gives only plain tel: and mailto: links', () => {
  const piece = fc.oneof(
    fc.constantFrom('jo', '@', 'example.com', '07700', '900123', '+44', 'tel:', ...' ?&=#%,;()\n'),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 40, size: 'max' }), (pieces) => {
      const links = linksIn(`jo@example.org\n${pieces.join('')}`);
      expect(links[0]).toBe('mailto:jo@example.org');
      for (const link of links) {
        expect(link).toMatch(/^(tel:\+?\d{7,15}|mailto:[\w.%'-]+@[\w.%-]+)$/);
      }
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ['', false],
  ['07700 900123 / jo@example.com', false],
  ['Jo, 07700 900123', true],
  ['020 7946 0958 x12', true],
])('whether "%s" says more than its contacts is %s', (note, more) => {
  expect(saysMoreThanContacts(note)).toBe(more);
});
