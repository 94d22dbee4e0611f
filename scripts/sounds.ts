// Synthesises the buzzer's sounds. After changing one, run `npx tsx scripts/sounds.ts` and commit.
import { writeFileSync } from 'node:fs';

import { buzzer, ding, drumRoll, fanfare, sadTrombone, whistle } from './sound/instruments';
import { levelled } from './sound/loudness';
import { wavFile } from './sound/signal';

const LOUDNESS = -14.5;

const SOUNDS = {
  buzzer,
  ding,
  'drum-roll': drumRoll,
  fanfare,
  whistle,
  'sad-trombone': sadTrombone,
};

for (const [name, synthesise] of Object.entries(SOUNDS)) {
  writeFileSync(`assets/sounds/${name}.wav`, wavFile(levelled(synthesise(), LOUDNESS)));
}
