import { beforeEach, expect, jest, test } from '@jest/globals';
import { setStringAsync } from 'expo-clipboard';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking, Share } from 'react-native';

import { aBusyPlan } from '#test/support/plans';
import { clearNotice, useNotice } from '@/components/overlays/notices';

import { launch, press, settle, stored } from './launch';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const canOpenURL = jest.spyOn(Linking, 'canOpenURL');
const openURL = jest.spyOn(Linking, 'openURL');
const share = jest.spyOn(Share, 'share');

beforeEach(() => {
  jest.clearAllMocks();
  clearNotice();
  canOpenURL.mockResolvedValue(true);
  openURL.mockResolvedValue(undefined);
  share.mockResolvedValue({ action: 'sharedAction' });
});

test('Send opens WhatsApp with the text intact, less half an emoji', async () => {
  await launch('/party/mia/invite', [aBusyPlan()]);
  fireEvent.changeText(screen.getByLabelText('Extra note'), 'Tea & cake #1\n+ 🦖\uD83E');
  await settle();
  await press('Send');

  const [link] = openURL.mock.lastCall!;
  expect(link).toMatch(/^whatsapp:\/\/send\?text=[^&#+\s]+$/);
  expect(decodeURIComponent(link)).toContain('\n\nTea & cake #1\n+ 🦖\n\n');
  expect(share).not.toHaveBeenCalled();
  expect(useNotice.getState().notice).toBeUndefined();
  expect(stored('parties')).toMatchObject([{ rsvpBy: '2027-01-20' }]);
});

test.each([
  ['canOpenURL answers false', () => void canOpenURL.mockResolvedValue(false), 0],
  ['canOpenURL rejects', () => void canOpenURL.mockRejectedValue(new Error('Undeclared')), 0],
  ['openURL rejects', () => void openURL.mockRejectedValue(new Error('No activity')), 1],
])('Acceptance check 9: the share sheet opens when %s', async (_, arrange, attempts) => {
  arrange();
  await launch('/party/mia/invite', [aBusyPlan()]);
  await press('Send');

  expect(canOpenURL).toHaveBeenCalledTimes(1);
  expect(openURL).toHaveBeenCalledTimes(attempts);
  expect(share.mock.calls).toEqual([
    [{ message: expect.stringMatching(/Mia[^]*Saturday 30 January, 14:00[^]*St Mark's Hall/) }],
  ]);
  expect(useNotice.getState().notice).toBeUndefined();
});

test('a dismissed share sheet is no error, and one that cannot open copies instead', async () => {
  canOpenURL.mockResolvedValue(false);
  share.mockResolvedValue({ action: 'dismissedAction' });
  await launch('/party/mia/invite', [aBusyPlan()]);
  await press('Send');
  expect(setStringAsync).not.toHaveBeenCalled();
  expect(useNotice.getState().notice).toBeUndefined();

  share.mockRejectedValue(new Error('No window'));
  await press('Send');
  expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining("St Mark's Hall"));
  expect(screen.getByText(/^Copied, as sharing is not available/)).toBeTruthy();
});

test('a gift note keeps the space just typed, and is stored without it', async () => {
  await launch('/party/mia/thank-yous', [aBusyPlan()]);
  fireEvent.changeText(screen.getByLabelText('Gift note for Amara'), 'a red ');
  await settle();

  expect(screen.getByLabelText('Gift note for Amara').props.value).toBe('a red ');
  expect(stored('guests')[0]).toMatchObject({ giftNote: 'a red' });
});
