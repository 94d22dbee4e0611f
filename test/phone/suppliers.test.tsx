import { beforeEach, expect, jest, test } from '@jest/globals';
import { setStringAsync } from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { aPlan } from '#test/support/plans';
import { MARVO, withSuppliers } from '#test/support/suppliers';

import { launch, press, stored } from './launch';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const openURL = jest.spyOn(Linking, 'openURL');

beforeEach(async () => {
  openURL.mockReset().mockResolvedValue(undefined);
  jest.mocked(setStringAsync).mockClear();
  await launch('/party/mia/suppliers', [withSuppliers(aPlan(), { marvo: MARVO })]);
});

test("a contact opens the phone's dialler or its email app", async () => {
  await press('Call 07700 900321');
  await press('Email marvo@example.com');

  expect(openURL.mock.calls).toEqual([['tel:07700900321'], ['mailto:marvo@example.com']]);
  expect(setStringAsync).not.toHaveBeenCalled();
});

test('a device that cannot call copies the number, and says so', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL'));
  await press('Call 07700 900321');

  expect(setStringAsync).toHaveBeenCalledWith('07700 900321');
  expect(screen.getByText('No call was started, so the number has been copied.')).toBeTruthy();
});

test('a deposit is dated the day that it is ticked', async () => {
  await press('Deposit paid to Magic Marvo', 'checkbox');
  expect(stored('expenses')).toMatchObject([{ amountMinor: 4000, date: '2027-01-07' }]);
});
