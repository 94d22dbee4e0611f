import { expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { selectionAsync } from 'expo-haptics';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { aBusyPlan, aPlan } from '#test/support/plans';
import * as schedule from '@/domain/checklist/schedule';

import { launch, press, settle, stored } from './launch';

async function pick(label: string, moment: Date) {
  await press(label);
  const picker =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
      : screen.UNSAFE_getAllByType('DateTimePicker').at(-1)!.props;
  act(() => picker.onValueChange({}, moment));
}

test("Setup stores the local day and time from the phone's own pickers", async () => {
  await launch('/party/new');
  fireEvent.changeText(screen.getByLabelText("Child's name"), 'Mia');
  fireEvent.changeText(screen.getByLabelText('Age'), '5');
  await press('Dinosaurs', 'radio');
  // Half past midnight in summer is still the day before in UTC.
  await pick('Date', new Date(2027, 6, 3, 0, 30));
  await pick('Start time', new Date(2027, 6, 3, 10, 30));
  await press('Create party');

  expect(screen.getByText('Mia turns 5')).toBeTruthy();
  expect(stored('parties')).toMatchObject([
    { date: '2027-07-03', startTime: '10:30', durationMin: 120 },
  ]);
});

test('a tick gives a haptic and is stored', async () => {
  await launch('/party/mia/checklist', [aBusyPlan()]);
  jest.mocked(selectionAsync).mockClear();
  await press('Send the invitations', 'checkbox');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
  expect(stored('tasks')).toContainEqual(
    expect.objectContaining({ title: 'Send the invitations', done: true }),
  );
});

test("a row's swipe action deletes it, with Undo", async () => {
  await launch('/party/mia/guests', [aBusyPlan()]);
  fireEvent.press(screen.getAllByText('Delete', { includeHiddenElements: true })[0]);
  await settle();
  expect(stored('guests')).toHaveLength(11);

  await press('Undo');
  expect(stored('guests')).toHaveLength(12);
});

test('a crashed screen leads back Home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(schedule, 'groupTasks').mockImplementation(() => {
    throw new Error('Broken');
  });
  await launch('/party/mia/checklist', [aBusyPlan()]);
  expect(screen.getByText('Something went wrong')).toBeTruthy();

  await press('Go Home');
  expect(screen.getByText('Parties')).toBeTruthy();
});

test("a double tap on the Hub's next task ticks that one alone, and a slower pair ticks two", async () => {
  await launch('/party/mia', [aPlan()]);
  for (const [timestamp, done] of [
    [1000, 1],
    [1120, 1],
    [1600, 2],
    [2000, 3],
  ]) {
    const tick = screen.getByRole('checkbox');
    fireEvent(tick, 'pressIn', {
      currentTarget: tick,
      nativeEvent: { pageX: 40, pageY: 400, timestamp },
    });
    fireEvent.press(tick);
    await settle();
    expect(stored('tasks').filter((task) => task.done)).toHaveLength(done);
  }
});
