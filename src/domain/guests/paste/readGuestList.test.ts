import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { aGuest } from '#test/support/builders';
import { RSVPS } from '@/domain/records/guest';

import { type PastedGuest, readGuestList } from './readGuestList';

const PHONE = '07700 900123';
const NAMES = [
  'Ava',
  'Leo B',
  'Zoë',
  'Anne-Marie O’Neil',
  'Tom Fish',
  'Will',
  'May',
  'Hazel',
  'Ava N',
  'Noah de Vries',
  'さくら',
];

const child = (childName: string, facts: Partial<PastedGuest> = {}) => ({
  childName,
  contactNote: '',
  rsvp: 'pending',
  dietary: '',
  giftNote: '',
  siblings: 0,
  ...facts,
});
const list = (guests: unknown[], skipped: unknown = []) => ({
  ok: true,
  value: { guests, skipped },
});

describe('a typed or chat list', () => {
  it.each([
    'Ava\nLeo\nMia',
    '\ufeff Ava\u00a0\r\n\r\nLeo\rMia\u200b',
    'Ava, Leo and Mia',
    'Ava, Leo, and Mia.',
    'Ava; Leo & Mia',
    'Ava\tLeo\tMia',
    '1. Ava\n2) Leo\n3.\n4 Mia\n5. ',
    '1. Ava 2. Leo 3. Mia',
    '1.\tAva\n2.\tLeo\n3.\tMia',
    '• Ava\n- *Leo*\n-\n🎈 Mia 🎈',
  ])('reads %j', (text) => {
    expect(readGuestList(text)).toEqual(list([child('Ava'), child('Leo'), child('Mia')]));
  });

  it.each<[string, Partial<PastedGuest>]>([
    ['Ava (nut allergy)', { dietary: 'nut allergy' }],
    ['Ava - nuts, eggs and kiwi', { dietary: 'nuts, eggs and kiwi' }],
    ['Ava kiwi allergy', { dietary: 'kiwi allergy' }],
    ['Ava, Kiwi allergy', { dietary: 'Kiwi allergy' }],
    [`Ava - ${PHONE}`, { contactNote: PHONE }],
    ['Ava (555) 123-4567', { contactNote: '(555) 123-4567' }],
    ['Ava: fish@example.com', { contactNote: 'fish@example.com' }],
    ['1. Ava (age 5)', { contactNote: 'age 5' }],
    ['Ava ✅ +2', { rsvp: 'yes', siblings: 2 }],
    ['Ava and her brother', { siblings: 1 }],
    ['Ava can’t make it, sorry', { rsvp: 'no', contactNote: 'sorry' }],
    ['Ava ＋１', { siblings: 1 }],
    [`Ava, yes, nuts, ${PHONE}`, { rsvp: 'yes', dietary: 'nuts', contactNote: PHONE }],
    [`Ava\nmum Jo ${PHONE}\nno eggs`, { contactNote: `mum Jo ${PHONE}`, dietary: 'no eggs' }],
  ])('sorts out %j', (text, facts) => {
    expect(readGuestList(text)).toEqual(list([child('Ava', facts)]));
  });

  it('says which lines it left out, and takes replies from headings', () => {
    const text =
      'Mia’s party\nSat 30th Jan, 2pm\nComing: Ava\nNot coming:\nLeo\nVegetarian: Ava\nTotal: 2';
    expect(readGuestList(text)).toEqual(
      list(
        [child('Ava', { rsvp: 'yes' }), child('Leo', { rsvp: 'no' })],
        [
          'Mia’s party',
          'Sat 30th Jan, 2pm',
          'Coming:',
          'Not coming:',
          'Vegetarian: Ava',
          'Total: 2',
        ],
      ),
    );
  });

  it('keeps each remark with its own child', () => {
    const remarks = fc.constantFrom<[string, Partial<PastedGuest>]>(
      ['', {}],
      [' (nuts, kiwi)', { dietary: 'nuts, kiwi' }],
      [' - nut allergy', { dietary: 'nut allergy' }],
      [' no eggs', { dietary: 'no eggs' }],
      [` - ${PHONE}`, { contactNote: PHONE }],
      [' +1', { siblings: 1 }],
      [' ✅', { rsvp: 'yes' }],
    );
    fc.assert(
      fc.property(
        fc.array(fc.tuple(fc.constantFrom(...NAMES), remarks), { minLength: 1 }),
        fc.constantFrom('\n', '\n- ', '\n7. ', ', '),
        (rows, joiner) => {
          const text = rows.map(([name, [remark]]) => name + remark).join(joiner);
          expect(readGuestList(text)).toEqual(
            list(rows.map(([name, [, facts]]) => child(name, facts))),
          );
        },
      ),
      { numRuns: 500 },
    );
  });
});

describe('spreadsheet rows', () => {
  it('finds columns by their headings, and keeps what fits no field', () => {
    const text = [
      'Class 2B,,',
      'No.,First name,Surname,Parent name,Phone,RSVP,Allergies,Siblings,Notes',
      `1,Ava,Smith,Jo,${PHONE},Y,"nuts, kiwi",1,leaves at 3`,
      '2,Leo,Day,,,later,,Tom,vegan',
      '3,,,,,,,,',
      ',Total,,,,,,1,',
    ].join('\n');
    expect(readGuestList(text)).toEqual(
      list(
        [
          child('Ava Smith', {
            contactNote: `Jo, ${PHONE}, leaves at 3`,
            rsvp: 'yes',
            dietary: 'nuts, kiwi',
            siblings: 1,
          }),
          child('Leo Day', { contactNote: 'RSVP: later, Siblings: Tom', dietary: 'vegan' }),
        ],
        [
          'Class 2B',
          'No., First name, Surname, Parent name, Phone, RSVP, Allergies, Siblings, Notes',
          'Total, 1',
        ],
      ),
    );
  });

  it('reads a tick as its heading', () => {
    expect(readGuestList('Child’s name\tVegetarian?\nAva\tx\nLeo\tno')).toEqual(
      list([child('Ava', { dietary: 'Vegetarian' }), child('Leo')], ['Child’s name, Vegetarian?']),
    );
  });

  it('reads rows without headings', () => {
    expect(readGuestList(`Ava,Jo Smith,${PHONE},yes\nLeo,,,no`)).toEqual(
      list([
        child('Ava', { contactNote: `Jo Smith, ${PHONE}`, rsvp: 'yes' }),
        child('Leo', { rsvp: 'no' }),
      ]),
    );
    expect(readGuestList('Ava\tSmith\nLeo\tDay')).toEqual(
      list([child('Ava Smith'), child('Leo Day')]),
    );
    expect(readGuestList('"Smith, Ava"\n"Day, Leo"')).toEqual(
      list([child('Smith, Ava'), child('Day, Leo')]),
    );
  });

  it('gives the same guests for any column order, delimiter and quoting', () => {
    const headings = {
      childName: 'Name',
      contactNote: 'Phone',
      rsvp: 'Coming?',
      dietary: 'Dietary needs',
      giftNote: 'Gift',
      siblings: 'Siblings',
    };
    const guest = fc.record({
      childName: fc.constantFrom(...NAMES),
      contactNote: fc.constantFrom('', PHONE, 'Jo; Al'),
      rsvp: fc.constantFrom(...RSVPS),
      dietary: fc.constantFrom('', 'none', 'nuts, kiwi'),
      giftNote: fc.constantFrom('', 'a 12" bear'),
      siblings: fc.nat(9),
    });
    const order = fc.shuffledSubarray(Object.keys(headings) as (keyof PastedGuest)[], {
      minLength: 6,
    });
    const format = fc.record({ delimiter: fc.constantFrom(',', ';', '\t'), quotes: fc.boolean() });
    fc.assert(
      fc.property(fc.array(guest, { minLength: 1 }), order, format, (guests, fields, options) => {
        const rows = [headings, ...guests].map((row) => fields.map((field) => row[field]));
        expect(readGuestList(`Oak class\n\n${Papa.unparse(rows, options)}`)).toEqual(
          list(guests, ['Oak class', rows[0]?.join(', ')]),
        );
      }),
      { numRuns: 300 },
    );
  });
});

it.each([
  ['Paste or type', ' \n'],
  ['No names found', '1.\n2.'],
  ['too long for a guest list', 'Ava\n'.repeat(250_000)],
  ['201 names', 'Ava\n'.repeat(201)],
  ['Line 2 is too long', `Ava\n${'a'.repeat(5000)}`],
  ['A note for Ava', `Ava (${'a'.repeat(501)})`],
  ['one child or two', 'Smith, Ava\nDay, Leo\nKhan, Mia'],
  ['quotation mark is out of place', 'Name,Allergies\nAva,"nuts\nLeo,'],
  ['more cells than', 'Name,Allergies,RSVP\nAva,nuts, kiwi,yes'],
])('refuses with “%s”', (cause, text) => {
  expect(readGuestList(text)).toEqual({ ok: false, error: expect.stringContaining(cause) });
});

it('turns any text into guests that can be saved, and drops no name or food', () => {
  const scraps = fc.constantFrom(
    'Ava',
    ' kiwi ',
    'Name',
    'Allergies',
    'yes',
    ' and ',
    ' - ',
    '1. ',
    PHONE,
    ...'\n\n\t,;:"()[] ✅',
  );
  const texts = fc.oneof(
    fc.string({ unit: scraps, size: 'medium', maxLength: 25 }),
    fc.string({ unit: 'binary' }),
  );
  const keyWords = (text: string) => (text.match(/Ava|kiwi/g) ?? []).length;
  fc.assert(
    fc.property(texts, (text) => {
      const reading = readGuestList(text);
      if (!reading.ok) return;
      reading.value.guests.forEach((guest) =>
        expect(aGuest(guest.childName, guest)).toMatchObject(guest),
      );
      expect(keyWords(JSON.stringify(reading.value))).toBeGreaterThanOrEqual(keyWords(text));
    }),
    { numRuns: 5000 },
  );
});
