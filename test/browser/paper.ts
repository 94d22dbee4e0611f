import type { Page } from '@playwright/test';

/** The size of each page of the PDF that this tab prints, in points. */
export async function pdfPages(tab: Page) {
  const pdf = (await tab.pdf({ preferCSSPageSize: true })).toString('latin1');
  return [...pdf.matchAll(/\/Type \/Page\b[\s\S]*?\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g)].map(
    ([, width, height]) => [Number(width), Number(height)],
  );
}

/** Blank pages, and anything that runs out of its box or into the edge that printers cannot reach. */
export function layoutFaults(tab: Page) {
  return tab.evaluate(() => {
    const PRINTER_EDGE = (6 / 25.4) * 96;
    const faults = new Set<string>();

    for (const sheet of document.querySelectorAll<HTMLElement>('.page, .flow')) {
      if (!sheet.innerText.trim()) faults.add('A page is blank');
      for (const part of sheet.querySelectorAll(':not(svg *)')) {
        const box = part.parentElement!.closest(
          '.square, .letter, .card, .cut, .row, .page, .flow',
        )!;
        const inner = part.getBoundingClientRect();
        const outer = box.getBoundingClientRect();
        const clearance = Math.min(
          inner.left - outer.left,
          outer.right - inner.right,
          ...(box.matches('.flow') ? [] : [inner.top - outer.top, outer.bottom - inner.bottom]),
        );
        const spills = part.matches('p, h1, h2') && part.scrollWidth > part.clientWidth + 1;
        if (spills || clearance < (box === sheet ? PRINTER_EDGE : -0.5))
          faults.add(
            `Clipped by .${box.className}: ${part.textContent?.slice(0, 40) || part.tagName}`,
          );
      }
    }
    for (const { name } of performance.getEntriesByType('resource'))
      faults.add(`Requested ${name}`);
    for (const use of document.querySelectorAll('use')) {
      const sources = document.querySelectorAll(use.href.baseVal).length;
      if (sources !== 1) faults.add(`${use.href.baseVal} is inlined ${sources} times`);
    }
    return [...faults];
  });
}

/** How many pages a flowing list fills if no row is split and no page is left blank. */
export function pagesForRows(tab: Page, paperHeightPoints: number) {
  const room = (paperHeightPoints / 72 - 24 / 25.4) * 96;
  return tab.evaluate((pageHeight) => {
    let pages = 1;
    let pageTop = 0;
    for (const block of document.querySelectorAll('.flow > *')) {
      const { top, bottom } = block.getBoundingClientRect();
      if (bottom - pageTop > pageHeight) [pages, pageTop] = [pages + 1, top];
    }
    return pages;
  }, room);
}
