import { expect, test } from '@jest/globals';
import { fireEvent, screen } from 'expo-router/testing-library';

import { aPlan } from '#test/support/plans';

import { launch, press, settle, stored } from './launch';

test("a pack's price is typed on a keyboard with letters", async () => {
  await launch('/party/mia/party-bags', [aPlan()]);
  await press(/Dinosaur sticker sheet/);
  const price = screen.getByLabelText('Unit cost');
  expect(price.props).toMatchObject({ inputMode: 'text', value: '£0.15' });

  fireEvent.changeText(price, '£2 for 12');
  await press('Save');
  expect(stored('bagItems')).toContainEqual(
    expect.objectContaining({ unitCostMinor: 17, packCostMinor: 200 }),
  );
});

test('a swipe deletes a bag item, with Undo', async () => {
  await launch('/party/mia/party-bags', [aPlan()]);
  fireEvent.press(screen.getAllByText('Delete', { includeHiddenElements: true })[1]);
  await settle();
  expect(stored('bagItems')).toHaveLength(5);

  await press('Undo');
  expect(stored('bagItems')).toHaveLength(6);
});
