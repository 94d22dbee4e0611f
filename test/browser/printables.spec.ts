import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { aGuest } from '#test/support/builders';
import { aBusyPlan, aPlan } from '#test/support/plans';
import { solve } from '#test/support/wordSearchSolver';

import { expect, test } from './app';
import { layoutFaults, pagesForRows, pdfPages } from './paper';

const PAPERS = { A4: [595, 842], Letter: [612, 792] };
const MARKUP_NAME = '<b>Zoë & "Jo"</b>';
const WIDEST_NAME = 'W'.repeat(30);
const LONGEST_NOTE = 'Meet by the big oak, behind Woolworth Memorial Hall. '
  .repeat(10)
  .slice(0, 500);
const NAMES = [WIDEST_NAME, 'Maximiliana Wolfeschlegelstein', 'W'.repeat(80), MARKUP_NAME, 'Al'];
const SIXTY_GUESTS = Array.from({ length: 60 }, (_, index) =>
  aGuest(NAMES[index % NAMES.length], {
    id: `guest-${index}`,
    giftNote: index % 2 ? LONGEST_NOTE : '',
  }),
);

/** Opens the HTML that the preview shows in a tab of its own, laid out for print. */
async function previewed(page: Page) {
  const html = await page.getByTitle(/^Preview/).getAttribute('srcdoc');
  const tab = await page.context().newPage();
  await tab.emulateMedia({ media: 'print' });
  await tab.setContent(html!);
  await tab.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
  return tab;
}

async function expectPdf(tab: Page, paper: number[], count: number) {
  const pages = await pdfPages(tab);
  const what = `${await tab.title()} on ${paper}`;
  expect.soft(pages.length, what).toBe(count);
  expect
    .soft(
      pages[0].sort((a, b) => a - b),
      what,
    )
    .toEqual(paper.map((side) => expect.closeTo(side, -0.5)));
  expect.soft(await layoutFaults(tab), what).toEqual([]);
}

const PRINTABLES = [
  'Colouring placemat',
  'Bingo',
  'Word search',
  'Invitation',
  'Thank-you card',
  'Certificate',
  'Party bag name tags',
];

/** With the page count of each printable, in that order. */
const PARTIES = {
  'a 30-letter name, 60 guests and the longest notes': {
    plan: aPlan(
      {
        childName: WIDEST_NAME,
        childAge: 16,
        date: '2027-03-27',
        durationMin: 1200,
        guestCount: 60,
        venueName: LONGEST_NOTE,
        inviteNote: LONGEST_NOTE,
      },
      { guests: SIXTY_GUESTS },
    ),
    pages: [1, 32, 2, 30, 15, 61, 6],
  },
  'a name that looks like markup': {
    plan: aBusyPlan({
      childName: MARKUP_NAME,
      childAge: 7,
      themeId: 'space',
      date: '2027-03-27',
      durationMin: 1200,
      inviteNote: LONGEST_NOTE.slice(0, 130),
    }),
    pages: [1, 8, 2, 6, 2, 10, 2],
  },
  'a toddler with no guest list': {
    plan: aPlan({ childName: 'Maximiliana Wolfeschlegelstein', childAge: 2, themeId: 'farm' }),
    pages: [1, 8, 2, 1, 1, 6, 2],
  },
};

for (const [party, { plan, pages }] of Object.entries(PARTIES)) {
  test(`every printable makes a whole PDF on both papers, for ${party}`, async ({ app, page }) => {
    test.slow();
    await app.open('/party/mia/printables', { plans: [plan] });
    for (const [index, name] of PRINTABLES.entries()) {
      await app.button(new RegExp(`^${name}`)).click();
      for (const [paper, size] of Object.entries(PAPERS)) {
        await app.radio(paper).click();
        const tab = await previewed(page);
        expect(await tab.locator('.page').first().innerText()).toContain(plan.party.childName);
        await expectPdf(tab, size, pages[index]);
        await tab.close();
      }
      await app.finish('Close');
    }
  });
}

for (const [length, notes, pages] of [
  ['usual', undefined, 1],
  ['longest', LONGEST_NOTE, 3],
] as const) {
  test(`the run sheet prints from its own screen with the ${length} notes`, async ({
    app,
    page,
  }) => {
    const plan = aBusyPlan(notes && { childName: WIDEST_NAME, venueName: notes });
    const runSteps = plan.runSteps.map((step) => ({ ...step, notes: notes ?? step.notes }));
    await app.open('/party/mia/run-sheet', { plans: [{ ...plan, runSteps }] });
    await app.button('Print').click();

    for (const [paper, size] of Object.entries(PAPERS)) {
      await app.radio(paper).click();
      const tab = await previewed(page);
      await expect(tab.locator('.row')).toHaveCount(12);
      await expect(tab.locator('.row').last()).toHaveCSS('break-inside', 'avoid');
      await expect(tab.getByText('Check dietary needs: Amara and Dev').first()).toBeVisible();
      expect(await pagesForRows(tab, size[1])).toBe(pages);
      await expectPdf(tab, size, pages);
      await tab.close();
    }
  });
}

test('a solver finds every listed word in the printed grid, and a reprint matches', async ({
  app,
  page,
}) => {
  await app.open('/party/mia/printables', { plans: [aPlan({ childAge: 11 })] });
  await app.button(/^Word search/).click();
  const tab = await previewed(page);
  const puzzle = tab.locator('.page').first();
  const letters = await puzzle.locator('.letters text').allTextContents();
  const words = await puzzle.locator('.words b').allTextContents();

  expect(words.map((word) => solve(letters, word).length)).toEqual(Array(14).fill(1));
  await expect(puzzle.locator('.loop')).toHaveCount(0);
  await expect(tab.locator('.page').last().locator('.loop')).toHaveCount(14);

  await page.reload();
  await app.button(/^Word search/).click();
  expect(await (await previewed(page)).content()).toBe(await tab.content());
});

test("Print and Export PDF send the previewed HTML to the browser's dialog", async ({
  app,
  page,
}) => {
  await app.open('/party/mia/printables', { plans: [aBusyPlan()] });
  const printed = await page.evaluateHandle(() => {
    const documents: string[] = [];
    document.addEventListener(
      'load',
      ({ target }) => {
        if (target instanceof HTMLIFrameElement && target.contentDocument)
          target.contentWindow!.print = () => void documents.push(target.srcdoc);
      },
      true,
    );
    return documents;
  });
  await app.button(/^Invitation/).click();
  await expect(app.text('6 pages')).toBeVisible();
  await app.radio('Blank').click();
  await expect(app.text('1 page')).toBeVisible();
  const preview = page.getByTitle('Preview: Invitation');
  await expect(preview).toHaveAttribute('sandbox', 'allow-same-origin');
  const html = await preview.getAttribute('srcdoc');

  await app.button('Print').click();
  await app.button('Export PDF').click();
  await expect
    .poll(async () => (await printed.jsonValue()).map((sent) => sent === html))
    .toEqual([true, true]);
  await expect.poll(() => app.stored('parties')).toMatchObject([{ rsvpBy: '2027-01-20' }]);
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('an archived party still prints, starting on Letter', async ({ app }) => {
    await app.open('/party/mia/printables', { plans: [aBusyPlan({ status: 'archived' })] });
    await app.button(/^Thank-you card/).click();
    await expect(app.radio('Letter')).toBeChecked();
    await expect(app.button('Print')).toBeEnabled();
  });
});

test('the list and the preview sheet have no axe violation', async ({ app, page }) => {
  // Axe cannot run inside the preview, where scripts are off.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ iframes: false });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open('/party/mia/printables', { plans: [aBusyPlan()] });
  await expect(app.button(/^Certificate/)).toBeVisible();
  expect((await axe.analyze()).violations).toEqual([]);

  await app.button(/^Bingo/).click();
  await expect(page.getByTitle('Preview: Bingo').contentFrame().getByText('Amara')).toBeVisible();
  expect((await axe.analyze()).violations).toEqual([]);
});

for (const [tool, words] of [
  [
    'allergy-sheet',
    ['coeliac, and no kiwi', 'Not checked: kiwi', 'Dad, 07700 900789', 'In a severe reaction'],
  ],
  ['shopping-list', ['Sliced bread', 'Footprint paper bag', 'Estimated total: £']],
] as const) {
  test(`the ${tool} prints from its own screen`, async ({ app, page }) => {
    await app.open(`/party/mia/${tool}`, { plans: [aBusyPlan({ childName: MARKUP_NAME })] });
    await app.button('Print').click();

    for (const [paper, size] of Object.entries(PAPERS)) {
      await app.radio(paper).click();
      const tab = await previewed(page);
      for (const text of [...words, MARKUP_NAME, 'Gluten: check for Dev'])
        await expect(tab.locator('body')).toContainText(text);
      await expectPdf(tab, size, await pagesForRows(tab, size[1]));
      await tab.close();
    }
  });
}
