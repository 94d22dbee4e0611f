import { existsSync } from 'node:fs';
import { expect, test } from 'vitest';

import { packOf } from '#test/support/builders';
import { aBusyPlan } from '#test/support/plans';
import { THEMES } from '@/domain/packs/catalogue';

import { listPrintout } from './listPrintout';
import { sceneOf } from './placemat';
import { type PrintableId, PRINTABLES, printoutOf } from './printables';
import { runSheetPrintout } from './runSheet';

function bodyOf(id: PrintableId, plan = aBusyPlan()) {
  const guests = PRINTABLES[id].naming?.guests(plan) ?? [];
  return printoutOf(id, { plan, guests, pack: packOf(), today: '2027-01-07', timeFormat: '24h' })
    .body.html;
}

test('every theme and style has a colouring scene', () => {
  const scenes = THEMES.flatMap(({ id, subStyles }) =>
    [undefined, ...subStyles].map((style) => sceneOf({ themeId: id, subStyleId: style?.id })),
  );
  expect(scenes.filter((scene) => !existsSync(`assets/scenes/${scene}.svg`))).toEqual([]);
});

const sleepover = aBusyPlan({
  childAge: 11,
  date: '2027-03-27',
  startTime: '17:00',
  durationMin: 1020,
});

test('an invitation says that it is to a sleepover, and that the clocks change', () => {
  expect(bodyOf('invitation', sleepover)).toMatch(
    /Sleepover from 17:00 to Sun 10:00.*The clocks go forward that night/,
  );
  expect(bodyOf('invitation')).not.toMatch(/Sleepover|clocks/);
});

test('the run sheet gives a short night its real length, and the cake its dietary check', () => {
  const rows = runSheetPrintout(sleepover, '24h').body.html.split('class="row"');
  const rowOf = (title: string) => rows.find((row) => row.includes(title));
  expect(rowOf('Lights out')).toMatch(/The clocks go forward.*>9 h 30 min/);
  expect(rowOf('Cake and singing')).toContain('Check dietary needs: Amara and Dev');
});

test('a toddler gets a trail to follow, and an older child a maze', () => {
  expect(bodyOf('placemat', aBusyPlan({ childAge: 3 }))).toContain('Follow the dots');
  expect(bodyOf('placemat', aBusyPlan({ childAge: 4 }))).toContain('Find the way');
});

test.each([
  ['invitation', ['Amara', 'Chloé']],
  ['bingo', ['Amara', 'Chloé']],
  ['name-tags', ['Amara', 'Chloé']],
  ['certificate', ['Amara']],
  ['thank-you', ['Amara']],
] as const)('%s names the right guests of a yes, a pending and a no', (id, named) => {
  expect(['Amara', 'Chloé', 'Finn'].filter((name) => bodyOf(id).includes(name))).toEqual(named);
});

test('there is a tag for every bag, spares too', () => {
  const tags = bodyOf('name-tags', aBusyPlan({ guestCount: 15, spareBags: 2 }));
  expect(tags.match(/Love from Mia/g)).toHaveLength(17);
});

test('an invitation gives the chosen opening, the day, time, place and reply date', () => {
  const body = bodyOf('invitation', aBusyPlan({ inviteOpening: 1, rsvpBy: '2027-01-22' }));
  for (const fact of [
    'roar with Mia!',
    'Saturday 30 January',
    '14:00–16:00',
    'St Mark',
    'by Fri 22 Jan',
  ])
    expect(body).toContain(fact);
});

test('a list leaves out an empty section, and draws a box only where asked', () => {
  const { html } = listPrintout({
    title: 'Shopping list',
    subtitle: 'Mia turns 5',
    sections: [
      { heading: 'Bakery', rows: [] },
      { heading: 'Dairy', rows: [{ text: 'Milk', tick: false }, { text: 'Butter' }] },
    ],
  }).body;
  expect(html).not.toContain('Bakery');
  expect(html.match(/class="tick"/g)).toHaveLength(1);
});
