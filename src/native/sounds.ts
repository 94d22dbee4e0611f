import { Asset } from 'expo-asset';

export type Sound = {
  /** Plays from the start, even if it is already playing. A sound that cannot play stays silent. */
  play: () => void;
  unload: () => void;
};

/** expo-audio's web player leaves a failed play as an unhandled rejection, so this does without. */
export function loadSound(file: number): Sound {
  const audio = new Audio(Asset.fromModule(file).uri);
  return {
    play: () => {
      audio.currentTime = 0;
      audio.play().catch(() => {});
    },
    unload: () => audio.pause(),
  };
}
