import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { aFullPlan } from '#test/support/edits';
import { aPlan } from '#test/support/plans';
import { ROUTES } from '#test/support/routes';

import { expect, test } from './app';

/** Long lists fill over several frames. */
async function settled(page: Page) {
  let before = -1;
  await expect
    .poll(async () => before === (before = await page.locator('#root *').count()), {
      intervals: [250],
    })
    .toBe(true);
}

function layoutFaults() {
  const faults: string[] = [];
  const scrolls = (element: Element, axis: 'overflowX' | 'overflowY') =>
    getComputedStyle(element)[axis] === 'auto';
  const all = [...document.querySelectorAll('main *')];
  const chipBars = all.filter(
    (element) => scrolls(element, 'overflowX') && !scrolls(element, 'overflowY'),
  );

  for (const element of all) {
    const { left, right } = element.getBoundingClientRect();
    const mayOverhang =
      element.parentElement!.closest('svg') ||
      chipBars.some((bar) => bar !== element && bar.contains(element));
    if (!mayOverhang && (left < -1 || right > innerWidth + 1))
      faults.push(`Overflows: ${element.textContent!.slice(0, 40)}`);
  }

  const dock = document.querySelector('[role=tablist]');
  for (const scroller of dock ? all.filter((element) => scrolls(element, 'overflowY')) : []) {
    scroller.scrollTop = scroller.scrollHeight;
    for (const control of scroller.querySelectorAll(
      'button, input, textarea, [role=checkbox], [role=radio]',
    )) {
      if (control.getBoundingClientRect().bottom > dock!.getBoundingClientRect().top)
        faults.push(`Under the dock: ${control.textContent}`);
    }
    scroller.scrollTop = 0;
  }
  return faults;
}

const STATES = {
  empty: (path: string) => (path.includes('mia') ? [aPlan()] : []),
  full: () => [aFullPlan(), aFullPlan({ id: 'last-year', date: '2026-01-31', status: 'archived' })],
};

for (const path of [...ROUTES, '/nowhere']) {
  for (const [state, plansFor] of Object.entries(STATES)) {
    test(`${path}, ${state}, is accessible and fits, light and dark, at 320 and 390`, async ({
      app,
      page,
    }) => {
      await app.open(path, {
        plans: plansFor(path),
        now: state === 'full' ? '2027-01-30T14:37:00Z' : undefined,
      });
      await expect(app.text('Something went wrong')).toHaveCount(0);

      for (const width of [320, 390]) {
        await page.setViewportSize({ width, height: width * 2 });
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await settled(page);
          const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
          const found = violations.flatMap(({ id, nodes }) =>
            nodes.map(({ html }) => `${id}: ${html}`),
          );
          expect(
            [...found, ...(await page.evaluate(layoutFaults))],
            `${colorScheme} at ${width}`,
          ).toEqual([]);
        }
      }
    });
  }
}

test('an archived party shows no tick, field or add button but for photos', async ({
  app,
  page,
}) => {
  test.slow();
  await app.open('/archive', { plans: [aFullPlan({ status: 'archived' })] });
  for (const path of ROUTES.filter((route) => route.includes('mia'))) {
    await page.goto(path);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await settled(page);
    await expect(page.locator('input, textarea, [role=checkbox]'), path).toHaveCount(0);
    await expect(
      page.getByRole('button', {
        name: /^(Add(?! photos)|Edit|Save|Fit|Reset|Use|Pick the rest)\b/,
      }),
      path,
    ).toHaveCount(0);
  }
});
