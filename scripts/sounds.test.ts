import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const sounds = readdirSync('assets/sounds').map((name) => {
  const file = readFileSync(`assets/sounds/${name}`);
  const samples = Array.from(
    { length: file.readUInt32LE(40) / 2 },
    (_, index) => file.readInt16LE(44 + index * 2) / 32_768,
  );
  return { name, bytes: file.length, rate: file.readUInt32LE(24), samples };
});

const mean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;

function filtered(samples: number[], [b0, b1, b2, a1, a2]: number[]) {
  let [x1, x2, y1, y2] = [0, 0, 0, 0];
  return samples.map((x) => {
    const y = b0 * x + b1 * x1 + b2 * x2 - a1 * y1 - a2 * y2;
    [x1, x2, y1, y2] = [x, x1, y, y1];
    return y;
  });
}

/** The two filters of ITU-R BS.1770, for 48 kHz. */
const K_WEIGHTING = [
  [1.53512486, -2.69169619, 1.19839281, -1.69065929, 0.73248077],
  [1, -2, 1, -1.99004745, 0.99007225],
];

/** The broadcasters' measure, which shares no code with the script's own. */
function lufs(samples: number[], rate: number) {
  const at48k = samples.flatMap((sample) => Array(48_000 / rate).fill(sample));
  const squares = K_WEIGHTING.reduce(filtered, at48k).map((sample) => sample ** 2);
  const blocks = [];
  for (let end = 19_200; end <= squares.length; end += 4800) {
    blocks.push(mean(squares.slice(end - 19_200, end)));
  }
  const gate = mean(blocks) / 10;
  return 10 * Math.log10(mean(blocks.filter((power) => power > gate))) - 0.691;
}

test('the six sounds come to under 600 kB', () => {
  expect(sounds).toHaveLength(6);
  expect(sounds.reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThan(600_000);
});

test('they are loud enough for a party, and within 1.5 units of each other', () => {
  const levels = sounds.map(({ samples, rate }) => lufs(samples, rate));
  expect(Math.min(...levels)).toBeGreaterThan(-16);
  expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(1.5);
});

test.each(sounds)('$name is unclipped, starts at once and has no click at either end', (sound) => {
  const sizes = sound.samples.map(Math.abs);
  expect(20 * Math.log10(sizes.reduce((a, b) => Math.max(a, b)))).toBeLessThan(-1);
  expect(sizes.findIndex((size) => size > 0.05) / sound.rate).toBeLessThan(0.02);
  expect(Math.max(sizes[0], sizes.at(-1)!)).toBeLessThan(0.002);
});
