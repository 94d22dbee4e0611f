import { resolve } from 'node:path';
import { defineConfig } from 'vitest/config';

// A zone whose clocks change, whatever the machine's own.
process.env.TZ = 'Europe/London';

export default defineConfig({
  resolve: {
    alias: { '@/assets': resolve('assets'), '@': resolve('src'), '#test': resolve('test') },
  },
  test: {
    include: ['{src,dev,modules,scripts,test}/**/*.test.ts'],
    exclude: ['test/phone/**'],
    setupFiles: ['test/support/seeded.ts'],
    testTimeout: 120_000,
  },
});
