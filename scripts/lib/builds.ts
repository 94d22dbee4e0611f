import { run } from './run';

export const TEST_BUILD = '.build/web-test';

/** The production web bundle, but with the stand-in store from dev/. */
export async function buildForTests(): Promise<void> {
  await run('tsx scripts/generate');
  await run(
    `expo export --platform web --output-dir ${TEST_BUILD}`,
    { BUNTING_TEST_BUILD: '1' },
    { quiet: true },
  );
}
