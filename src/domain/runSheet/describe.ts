import { formatMinutes } from '@/domain/calendar';
import type { Craft, Game, Pack } from '@/domain/packs/schema';
import { type LiveStep, plannedTimetable } from '@/domain/partyDay/timetable';
import type { Plan } from '@/domain/plan';
import type { RunStep } from '@/domain/records/runStep';
import { capitalised, dotted, listed } from '@/domain/words';

import { clockChange } from './clockChange';
import { runSheetDrift } from './edit';
import { stageOf } from './steps';

const STAGE_LABELS = { ready: 'Getting ready', party: 'The party', pickup: 'Home time' };

export function stagedSteps(plan: Plan): [heading: string, steps: LiveStep[]][] {
  return Object.entries(STAGE_LABELS).map(([stage, heading]) => [
    heading,
    plannedTimetable(plan).filter(({ step }) => stageOf(step) === stage),
  ]);
}

/** A step's notes, and why its length differs from its clock times when it does. */
export function notesOf({ step, from, to }: LiveStep): string {
  return dotted(step.notes, capitalised(clockChange(from, to) ?? ''));
}

export function ideaOfStep(pack: Pack, step: RunStep): Game | Craft | undefined {
  return [...pack.games, ...pack.crafts].find(({ id }) => id === step.ideaId);
}

/** Says by how much the steps miss the party's start or its pickup, if they do. */
export function driftMessage(plan: Plan): string | undefined {
  const { startMin, pickupMin } = runSheetDrift(plan);
  const misses = Object.entries({ 'the party starts': startMin, 'pickup is': pickupMin })
    .filter(([, minutes]) => minutes !== 0)
    .map(
      ([what, minutes]) =>
        `${what} ${formatMinutes(Math.abs(minutes))} ${minutes > 0 ? 'late' : 'early'}`,
    );
  return misses.length > 0 ? `${capitalised(listed(misses))}.` : undefined;
}
