import type { Expense } from '@/domain/records/budget';
import type { Party } from '@/domain/records/party';
import type { SetupAnswers } from '@/domain/setup/draft';
import type { SupplierValues } from '@/domain/suppliers/edit';

export type Sample = {
  party: Omit<SetupAnswers, 'date'> & Pick<Party, 'id' | 'currency'>;
  daysAway: number | 'clock change';
  /** As it would be pasted. */
  guestList: string;
  suppliers: SupplierValues[];
  expenses: Pick<Expense, 'label' | 'categoryId' | 'amountMinor'>[];
  tasksDone: number;
};

// The names are made up, and the phone numbers are from ranges set aside for fiction.

const CLASS_PARTY: Sample = {
  party: {
    id: 'mia',
    childName: 'Mia',
    childAge: 5,
    youngestAge: 3,
    themeId: 'dinosaurs',
    startTime: '14:00',
    durationMin: 120,
    guestCount: 31,
    adults: 20,
    venueType: 'hall',
    venueName: "St Mark's Hall",
    budgetTotal: 20_000,
    currency: 'GBP',
  },
  daysAway: 9,
  guestList: `Name,RSVP,Parent,Allergies,Siblings
Amara,Yes,Dad 07700 900101,peanut allergy,
Ben,Yes,Class group chat,,1
Chloé,,Mum 07700 900123,,
Dev,Yes,Dad 07700 900789,coeliac,1
Elsie,Maybe,Swimming until two,,
Finn,No,Away that weekend,,
Grace,Yes,Mum 07700 900202,nut allergy,
Hana,Yes,Mum is staying,,2
${['Isaac', 'Kit', 'Lena', 'Max', 'Nia', 'Omar', 'Poppy', 'Rosa', 'Sam', 'Tariq', 'Una', 'Vik', 'Wren', 'Yusuf', 'Zoë'].map((name) => `${name},Yes,Class group chat,,`).join('\n')}
${['Jude', 'Quinn', 'Xavi', 'Milo', 'Orla'].map((name) => `${name},,Class group chat,,`).join('\n')}`,
  suppliers: [
    {
      type: 'venue',
      name: "St Mark's Hall",
      contactNote: 'Bookings, 020 7946 0123',
      notes: 'Keys from the side door at noon.',
      status: 'confirmed',
      depositMinor: 5500,
      depositPaid: true,
    },
    {
      type: 'entertainer',
      name: 'Face painter',
      contactNote: 'faces@example.com',
      notes: '',
      status: 'enquired',
      depositMinor: 1000,
      depositPaid: false,
    },
  ],
  expenses: [{ label: 'Streamers', categoryId: 'budget:decorations', amountMinor: 900 }],
  tasksDone: 10,
};

const PARK_PARTY: Sample = {
  party: {
    id: 'otis',
    childName: 'Otis',
    childAge: 2,
    themeId: 'farm',
    startTime: '10:30',
    durationMin: 90,
    guestCount: 8,
    adults: 14,
    venueType: 'outdoor',
    venueName: 'The park, by the picnic tables',
    budgetTotal: 8000,
    currency: 'USD',
  },
  daysAway: 30,
  guestList:
    '1. Ada - yes\n2. Bo - yes\n3. Cleo (no dairy) - yes\n4. Eli - yes\n5. Flo\n6. Gus\n7. Ivy - maybe\n8. Jo - yes\n9.',
  suppliers: [],
  expenses: [{ label: 'Picnic permit', categoryId: 'budget:venue', amountMinor: 1000 }],
  tasksDone: 5,
};

const SLEEPOVER: Sample = {
  party: {
    id: 'priya',
    childName: 'Priya',
    childAge: 11,
    themeId: 'wizard',
    subStyleId: 'potions-lab',
    startTime: '17:00',
    durationMin: 17 * 60,
    guestCount: 6,
    adults: 2,
    venueType: 'home',
    venueName: '',
    budgetTotal: 15_000,
    currency: 'GBP',
  },
  daysAway: 'clock change',
  guestList: 'Aisha (halal), Bea, Carys (veggie), Dora, Esme and Freya',
  suppliers: [],
  expenses: [],
  tasksDone: 1,
};

export const SAMPLES = [CLASS_PARTY, PARK_PARTY, SLEEPOVER];
