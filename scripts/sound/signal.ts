/** Samples a second. It carries all that a phone's speaker can, in half the usual room. */
export const RATE = 24_000;

export type Signal = Float64Array;

export function render(seconds: number, sampleAt: (time: number) => number): Signal {
  return Float64Array.from({ length: Math.round(seconds * RATE) }, (_, index) =>
    sampleAt(index / RATE),
  );
}

/** Lays signals over each other, each from its own start in seconds. */
export function mix(parts: readonly (readonly [start: number, signal: Signal])[]): Signal {
  const placed = parts.map(([start, signal]) => ({ first: Math.round(start * RATE), signal }));
  const length = Math.max(...placed.map(({ first, signal }) => first + signal.length));
  return Float64Array.from({ length }, (_, index) =>
    placed.reduce((sum, { first, signal }) => sum + (signal[index - first] ?? 0), 0),
  );
}

/** A level that rises from nothing and falls back to it, so that a note never clicks. */
export function envelope(time: number, seconds: number, attack: number, release: number): number {
  return Math.max(0, Math.min(1, time / attack, (seconds - time) / release));
}

type Oscillator = (hertz: number, levelOf: (harmonic: number) => number) => number;

/** Gives a tone sample by sample. It leaves out the harmonics too high for the sample rate. */
export function oscillator(): Oscillator {
  let phase = 0;
  return (hertz, levelOf) => {
    phase += (2 * Math.PI * hertz) / RATE;
    let sum = 0;
    for (let harmonic = 1; harmonic * hertz < RATE * 0.45; harmonic += 1) {
      sum += levelOf(harmonic) * Math.sin(harmonic * phase);
    }
    return sum;
  };
}

export function sine(hertz: number, time: number): number {
  return Math.sin(2 * Math.PI * hertz * time);
}

/** White noise that is the same on every run. */
export function noise(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) | 0;
    return state / 2 ** 31;
  };
}

/** A 16-bit mono WAV file. It throws on a sample that would clip. */
export function wavFile(signal: Signal): Buffer {
  const file = Buffer.alloc(44 + signal.length * 2);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(RATE, 24);
  file.writeUInt32LE(RATE * 2, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(signal.length * 2, 40);
  signal.forEach((sample, index) => file.writeInt16LE(Math.round(sample * 32_767), 44 + index * 2));
  return file;
}
