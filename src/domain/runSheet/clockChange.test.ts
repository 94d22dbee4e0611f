import { expect, test } from 'vitest';

import { clockChangeNotice } from './clockChange';

test.each([
  ['2027-03-27', 1020, 'The clocks go forward that night. Pickup is by the new time.'],
  ['2027-10-30', 1020, 'The clocks go back that night. Pickup is by the new time.'],
  ['2027-03-27', 180, undefined],
  ['2027-03-28', 1020, undefined],
])('from 17:00 on %s for %i minutes, the notice is %s', (date, durationMin, notice) => {
  expect(clockChangeNotice({ date, startTime: '17:00', durationMin })).toBe(notice);
});
