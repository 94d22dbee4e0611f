import { expect, test } from 'vitest';

import { aParty, PACK_IDS, packOf } from '#test/support/builders';
import type { Party } from '@/domain/records/party';

import { invitationMessage, nudgeMessage } from './invitation';

const invitation = (changes: Partial<Party>, pack = packOf()) =>
  invitationMessage(aParty(changes), pack, '2027-01-07', '24h');

test('gives every detail', () => {
  expect(invitation({ venueName: "St Mark's Hall", inviteNote: 'Wear green.' })).toBe(
    `Is that the ground shaking? Mia is turning 5, and the whole herd is invited.

Mia's 5th birthday party
When: Saturday 30 January, 14:00
Pickup: 16:00
Where: St Mark's Hall

Wear green.

Please reply by Wednesday 20 January. Does your child have any allergies or dietary needs?`,
  );
});

test.each<[Partial<Party>, string]>([
  [{ venueType: 'home' }, 'Where: At home (address to follow)'],
  [{ venueType: 'hall' }, 'Where: In a hall (address to follow)'],
  [{ venueType: 'outdoor' }, 'Where: Outdoors (address to follow)'],
  [{ startTime: '18:00', durationMin: 960 }, 'Pickup: Sunday 31 January, 10:00'],
  [{ date: '2027-03-27', startTime: '18:00', durationMin: 960 }, 'Pickup: Sunday 28 March, 10:00'],
  [{ childAge: 3 }, '14:00\nEnds: 16:00'],
  [{ childAge: 3 }, 'Grown-ups, please stay and join in.'],
  [{ childAge: 4 }, 'Pickup: 16:00\nWhere: In a hall (address to follow)\n\nPlease reply'],
  [{ venueType: 'outdoor' }, 'We will be outside, so dress for the weather.\n\nPlease reply'],
  [{ venueType: 'outdoor', backupVenue: 'Our house' }, 'weather.\nIf it pours: Our house'],
  [{ venueType: 'hall', backupVenue: 'Our house' }, '(address to follow)\n\nPlease reply'],
  [{ childAge: 1 }, '1st birthday'],
  [{ childAge: 3 }, '3rd birthday'],
  [{ childAge: 12 }, '12th birthday'],
  [{ childName: '$& {age}' }, '$& {age} is turning 5'],
  [{ inviteOpening: 9 }, 'Is that the ground shaking?'],
  [{ date: '2027-01-07' }, 'Please reply as soon as you can.'],
])('%j reads "%s"', (changes, words) => {
  expect(invitation(changes)).toContain(words);
});

test.each(PACK_IDS)('%s has three different invitations, with every slot filled', (themeId) => {
  const pack = packOf(themeId);
  const texts = [0, 1, 2].map((inviteOpening) => invitation({ inviteOpening }, pack));
  expect(new Set(texts).size).toBe(3);
  expect(texts.join()).not.toMatch(/[{}]/);
});

test('the nudge follows the time format, and drops a deadline that has passed', () => {
  const party = aParty({ rsvpBy: '2027-01-20' });
  expect(nudgeMessage(party, '2027-01-20', '12h')).toMatch(
    /2:00 pm\nPickup: 4:00 pm[^]*by Wednesday 20 January/,
  );
  expect(nudgeMessage(party, '2027-01-21', '12h')).toContain('yes or no as soon as you can');
});

test('an archived invitation keeps the deadline that it went out with', () => {
  const party = aParty({ status: 'archived', rsvpBy: '2027-01-20' });
  expect(invitationMessage(party, packOf(), '2027-06-01', '24h')).toContain(
    'by Wednesday 20 January',
  );
});

test('a sleepover says what to bring, and that the clocks change', () => {
  const party = aParty({ date: '2027-03-27', startTime: '17:00', durationMin: 1020 });
  expect(invitationMessage(party, packOf(), '2027-03-01', '24h')).toMatch(
    /a toothbrush\. The clocks go forward.* Pickup is by the new time\./,
  );
});
