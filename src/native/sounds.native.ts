import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { Sound } from './sounds';

function staySilent(): undefined {}

async function playerFor(file: number): Promise<AudioPlayer> {
  // Left to themselves, iOS obeys the silent switch and both platforms stop the parent's music.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  return createAudioPlayer(file, { keepAudioSessionActive: true });
}

async function restart(player: AudioPlayer | undefined): Promise<void> {
  await player?.seekTo(0);
  player?.play();
}

function discard(player: AudioPlayer | undefined): void {
  player?.remove();
  player?.release();
}

export function loadSound(file: number): Sound {
  const player = playerFor(file).catch(staySilent);
  return {
    play: () => void player.then(restart).catch(staySilent),
    unload: () => void player.then(discard).catch(staySilent),
  };
}
