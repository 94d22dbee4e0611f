import { RATE, type Signal } from './signal';

const HOP = RATE / 10;
const BLOCK = HOP * 4;
/** Blocks this far below the mean are pauses and tails, which the ear does not count. */
const GATE = 0.1;
const TREBLE_HERTZ = 2200;

function meanOf(values: Signal): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Lifts the treble by about 4 dB, as loudness meters do, because the ear hears it more keenly. */
function asHeard(signal: Signal): Signal {
  const follow = 1 - Math.exp((-2 * Math.PI * TREBLE_HERTZ) / RATE);
  let bass = 0;
  return signal.map((sample) => {
    bass += follow * (sample - bass);
    return sample + 0.9 * (sample - bass);
  });
}

/** The mean power of the audible part, in decibels below full scale. */
function loudnessOf(signal: Signal): number {
  const powers = Float64Array.from(
    { length: Math.floor((signal.length - BLOCK) / HOP) + 1 },
    (_, index) =>
      meanOf(signal.subarray(index * HOP, index * HOP + BLOCK).map((sample) => sample ** 2)),
  );
  const quietest = meanOf(powers) * GATE;
  return 10 * Math.log10(meanOf(powers.filter((power) => power > quietest)));
}

export function levelled(signal: Signal, decibels: number): Signal {
  const gain = 10 ** ((decibels - loudnessOf(asHeard(signal))) / 20);
  return signal.map((sample) => sample * gain);
}
