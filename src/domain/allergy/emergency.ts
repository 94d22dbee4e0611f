export const EMERGENCY_TITLE = 'In a severe reaction';

export const SEVERE_SIGNS =
  'Act at once if a child struggles to breathe or swallow, has a swollen tongue or throat, or turns pale, floppy or faint.';

export const EMERGENCY_STEPS = [
  'If they have an adrenaline injector, use it now, in the outer thigh.',
  'Ring your emergency number. Say “anaphylaxis” and give the address.',
  'Lay them down with legs raised, or prop them up if breathing is hard. No standing or walking.',
  'No better after five minutes? Use a second injector.',
  'Stay with them while someone rings their parent. If they stop breathing, start CPR.',
];
