import { ensureBrowser } from './lib/browser';
import { exportBundles } from './lib/builds';
import { BUNDLES } from './lib/folders';
import { run } from './lib/run';

const STEPS: Record<string, () => Promise<void>> = {
  // The first command writes the routes' types.
  Types: () => run('expo customize tsconfig.json && tsc'),
  Lint: () => run('eslint . --max-warnings 0'),
  Formatting: () => run('prettier --check .'),
  'Unused code': () => run('knip'),
  'Rules, store and packs': () => run('vitest run'),
  'Phone code paths': () => run('jest'),
  'Bundles for iOS, Android and the web': () => exportBundles(BUNDLES, 'all'),
  'In a browser': () =>
    ensureBrowser().then(() => run('tsx scripts/buildForTests.ts && playwright test')),
};

async function main(): Promise<void> {
  for (const [name, step] of Object.entries(STEPS)) {
    console.log(`\n== ${name}`);
    await step();
  }
}

void main();
