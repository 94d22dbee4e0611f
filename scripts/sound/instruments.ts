import { envelope, mix, noise, oscillator, render, type Signal, sine } from './signal';

/** Two reedy tones that clash, strongest at the third harmonic, which a phone's speaker can play. */
export function buzzer(): Signal {
  const seconds = 0.8;
  const reed = (hertz: number): Signal => {
    const tone = oscillator();
    const levelOf = (harmonic: number): number =>
      (harmonic % 2 ? 1 : 0.4) * Math.min(harmonic / 3, 3 / harmonic);
    return render(seconds, (time) => envelope(time, seconds, 0.006, 0.05) * tone(hertz, levelOf));
  };
  return mix([147, 156].map((hertz) => [0, reed(hertz)])).map((sample) => Math.tanh(sample / 3));
}

const BELL_PARTIALS = [
  { ratio: 1, level: 1, ring: 0.65 },
  { ratio: 1.003, level: 0.2, ring: 0.65 },
  { ratio: 2, level: 0.25, ring: 0.3 },
  { ratio: 2.76, level: 0.35, ring: 0.2 },
  { ratio: 5.4, level: 0.2, ring: 0.08 },
];

/** A struck bell, whose higher partials die first. */
export function ding(): Signal {
  const seconds = 1.5;
  return mix(
    BELL_PARTIALS.map(({ ratio, level, ring }) => [
      0,
      render(seconds, (time) => {
        const fading = envelope(time, seconds, 0.002, 0.4) * Math.exp(-time / ring);
        return fading * level * sine(1319 * ratio, time);
      }),
    ]),
  );
}

/** Snare strokes that swell, then a cymbal and a bass drum. */
export function drumRoll(): Signal {
  const hiss = noise(7);
  const [strokes, gap, ring] = [28, 0.052, 1];
  const snare = (level: number): Signal =>
    render(0.14, (time) => {
      const skin = (sine(195, time) + 0.6 * sine(335, time)) * Math.exp(-time / 0.022);
      return level * envelope(time, 0.14, 0.001, 0.03) * (skin + hiss() * Math.exp(-time / 0.04));
    });
  const crash = render(ring, (time) => {
    const metal = sine(3150, time) * sine(1187, time) + sine(6230, time) * sine(811, time);
    const cymbal = (hiss() + 0.2 * metal) * Math.exp(-time / 0.3);
    const boom = sine(90, time) * Math.exp(-time / 0.09);
    return envelope(time, ring, 0.001, 0.3) * (1.3 * cymbal + boom);
  });
  const roll = Array.from({ length: strokes }, (_, stroke) => {
    const level = (0.45 + (0.55 * stroke) / strokes) * (stroke % 2 ? 0.85 : 1);
    return [stroke * gap, snare(level)] as const;
  });
  // Rounding off the strokes' peaks lets the drum be as loud as the held notes.
  return mix([...roll, [(strokes + 1) * gap, crash]]).map(Math.tanh);
}

/** Brass grows brighter as it grows louder. */
function trumpet(hertz: number, seconds: number, level: number): Signal {
  const tone = oscillator();
  return render(seconds, (time) => {
    const breath = envelope(time, seconds, 0.02, seconds / 4);
    const scoop = 0.03 * Math.exp(-time / 0.02);
    const vibrato = 0.005 * Math.min(1, time / 0.4) * sine(5.5, time);
    const levelOf = (harmonic: number): number =>
      Math.sqrt(harmonic) * Math.exp((-harmonic * hertz) / (500 + 800 * breath));
    return level * breath * tone(hertz * (1 - scoop + vibrato), levelOf);
  });
}

/** A bugle call that climbs to a held chord of C major. */
export function fanfare(): Signal {
  const [g4, c5, e5, g5] = [392, 523.25, 659.26, 783.99];
  return mix([
    [0, trumpet(g4, 0.13, 0.8)],
    [0.15, trumpet(c5, 0.13, 1)],
    [0.3, trumpet(e5, 0.13, 1.3)],
    [0.45, trumpet(g5, 0.26, 1.6)],
    [0.75, trumpet(e5, 0.13, 1.3)],
    [0.9, trumpet(g5, 1, 1.5)],
    [0.9, trumpet(e5, 1, 0.5)],
    [0.9, trumpet(c5, 1, 0.4)],
  ]);
}

/** A referee's whistle, short then long. The pea inside makes it trill. */
export function whistle(): Signal {
  const air = noise(11);
  const blast = (seconds: number): Signal => {
    const tone = oscillator();
    return render(seconds, (time) => {
      const breath = envelope(time, seconds, 0.015, 0.05);
      const pea = sine(36, time);
      const note = tone(2450 + 250 * breath + 110 * pea, (harmonic) => harmonic ** -4);
      return breath * ((0.7 + 0.3 * pea) * note + 0.05 * air());
    });
  };
  return mix([
    [0, blast(0.18)],
    [0.26, blast(0.75)],
  ]);
}

/** A mute opens and closes over the note, which makes the "wah". */
function mutedTrombone(hertz: number, seconds: number, wobble: number): Signal {
  const tone = oscillator();
  return render(seconds, (time) => {
    const shake = wobble * Math.min(1, time / 0.3) * sine(6, time);
    const vowel = 450 + 750 * envelope(time, seconds, 0.16, 0.2) + 220 * shake;
    const levelOf = (harmonic: number): number =>
      0.5 / harmonic ** 1.6 + 0.6 * Math.exp(-(((harmonic * hertz - vowel) / 420) ** 2));
    const pitch = hertz * (1 + 0.02 * shake - (0.015 * time) / seconds);
    return envelope(time, seconds, 0.03, seconds / 4) * tone(pitch, levelOf);
  });
}

/** Four notes, each a semitone lower, with a wobble on the last. */
export function sadTrombone(): Signal {
  return mix([
    [0, mutedTrombone(293.66, 0.4, 0)],
    [0.44, mutedTrombone(277.18, 0.4, 0)],
    [0.88, mutedTrombone(261.63, 0.4, 0)],
    [1.32, mutedTrombone(246.94, 1.25, 1)],
  ]);
}
