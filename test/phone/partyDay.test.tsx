import { beforeEach, expect, jest, test } from '@jest/globals';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { aBusyPlan } from '#test/support/plans';
import * as frame from '@/components/Screen';

import { launch, press, settle } from './launch';

const mockLocks = new Set<string>();

jest.mock('expo-keep-awake', () => {
  const { useEffect, useId } = jest.requireActual<typeof import('react')>('react');
  return {
    useKeepAwake() {
      const tag = useId();
      useEffect(() => {
        mockLocks.add(tag);
        return () => void mockLocks.delete(tag);
      }, [tag]);
    },
  };
});

const launchAt = (path: string, time: string) =>
  launch(`/party/mia/${path}`, [aBusyPlan()], `2027-01-30T${time}Z`);
const heading = (name: string) => screen.queryByRole('heading', { name });
const players = () => jest.mocked(createAudioPlayer).mock.results.map(({ value }) => value);

/** Gives a press of Android's back button, which says whether the app took it. */
function fitBackButton() {
  const handlers = new Set<() => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return async () => {
    const taken = await act(async () => [...handlers].reverse().some((handler) => handler()));
    await settle();
    return taken;
  };
}

beforeEach(() => void jest.clearAllMocks());

test('Acceptance check 12: the clock moves the step on with a haptic, and the screen stays awake', async () => {
  await launchAt('', '14:44:50');
  expect(mockLocks.size).toBe(0);
  await press('Start Party day mode');
  expect(heading('Dino egg hunt')).toBeTruthy();
  expect(notificationAsync).not.toHaveBeenCalled();

  await settle(12_000);
  expect(heading('Cross the lava')).toBeTruthy();
  expect(notificationAsync).toHaveBeenCalledTimes(1);
  expect(mockLocks.size).toBe(1);

  await press('Close');
  await press('Leave');
  expect(heading('Mia turns 5')).toBeTruthy();
  expect(mockLocks.size).toBe(0);
});

test('under the buzzer the screen stays awake and the day still moves on', async () => {
  await launchAt('party-day', '14:37:00');
  await press('Buzzer');
  expect(mockLocks.size).toBeGreaterThan(0);

  jest.setSystemTime(new Date('2027-01-30T15:27:00Z'));
  await settle(1200);
  expect(notificationAsync).toHaveBeenCalledTimes(1);
  await press('Back');
  expect(heading('Cake and singing')).toBeTruthy();
  expect(mockLocks.size).toBe(1);
});

test('a passing second redraws the countdown and not the screen', async () => {
  const drawn = jest.spyOn(frame, 'Screen');
  await launchAt('party-day', '14:37:18');
  expect(screen.getByText('7:42')).toBeTruthy();
  expect(drawn).toHaveBeenCalled();
  drawn.mockClear();

  await settle(3000);
  expect(screen.getByText('7:39')).toBeTruthy();
  expect(drawn).not.toHaveBeenCalled();
});

test('the back button asks first, even with no screen beneath', async () => {
  const pressBack = fitBackButton();
  await launchAt('party-day', '14:37:00');
  expect(router.canGoBack()).toBe(false);

  expect(await pressBack()).toBe(true);
  expect(heading('Leave Party day mode?')).toBeTruthy();
  await press('Stay');
  expect(heading('Dino egg hunt')).toBeTruthy();

  await press('Buzzer');
  await pressBack();
  expect(heading('Leave Party day mode?')).toBeNull();

  await pressBack();
  await press('Leave');
  expect(heading('Mia turns 5')).toBeTruthy();
  expect(await pressBack()).toBe(false);
});

test('six players are ready, past the silent switch and mixed with music, until the buzzer closes', async () => {
  await launchAt('buzzer', '14:37:00');
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
  expect(jest.mocked(createAudioPlayer).mock.calls.map(([, options]) => options)).toEqual(
    Array(6).fill({ keepAudioSessionActive: true }),
  );

  await press('Back');
  for (const player of players()) expect(player.release).toHaveBeenCalledTimes(1);
});

test('a pad thumps, and rewinds before each play', async () => {
  await launchAt('buzzer', '14:37:00');
  const calls: string[] = [];
  const ding = players()[1];
  ding.seekTo.mockImplementation((to) => Promise.resolve().then(() => calls.push(`at ${to}`)));
  ding.play.mockImplementation(() => calls.push('play'));

  await press('Ding');
  await press('Ding');
  expect(calls).toEqual(['at 0', 'play', 'at 0', 'play']);
  expect(impactAsync).toHaveBeenCalledTimes(2);
});

test('pads that cannot load or play stay silent, and the others work', async () => {
  const fail = () => {
    throw new Error('No audio');
  };
  jest.mocked(createAudioPlayer).mockImplementationOnce(fail);
  await launchAt('buzzer', '14:37:00');
  players()[1].play.mockImplementation(fail);

  for (const pad of ['Buzzer', 'Ding', 'Drum roll']) await press(pad);
  expect(players()[2].play).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/No audio|went wrong/)).toBeNull();
});
