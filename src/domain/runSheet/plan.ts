import { chosenFrom } from '@/domain/ideas/choices';
import { themeOf } from '@/domain/packs/catalogue';
import type { Craft, Pack } from '@/domain/packs/schema';
import type { Plan } from '@/domain/plan';
import type { RunStep } from '@/domain/records/runStep';
import { generatedFrom, regenerate } from '@/domain/regenerate';

import { GAME_ROLES, placeGames } from './games';
import { sourceOf } from './layout';
import { endToEnd, isEdited } from './steps';
import { fitKey, timelineOf } from './timeline';
import { wordingFor } from './wording';

/** A step that the parent named keeps its own game or craft, for as long as the pack has it. */
function isRenamed(step: RunStep | undefined): boolean {
  return step !== undefined && isEdited(step, 'title');
}

function craftFor(plan: Plan, pack: Pack): Craft | undefined {
  const [signature, ...others] = pack.crafts;
  const [chosen] = chosenFrom(plan, others);
  return chosen ?? (signature && { ...signature, title: themeOf(plan.party).craftName });
}

function keepEdits(current: RunStep, fresh: RunStep): RunStep {
  if (!current.userEdited) return fresh;
  return {
    ...fresh,
    userEdited: true,
    editedFields: current.editedFields,
    ...(isEdited(current, 'title') && { title: current.title }),
    ...(isEdited(current, 'notes') && { notes: current.notes }),
  };
}

/** Builds the run sheet, or brings it into line with the party and its choices. Edits stay. */
export function planRunSheet(plan: Plan, pack: Pack): Plan {
  const { party, runSteps } = plan;
  const { spans, eatsAtCraft } = timelineOf(plan);
  const { placed, spare } = placeGames(
    plan,
    pack,
    spans.filter(({ role, current }) => GAME_ROLES.includes(role) && !isRenamed(current)),
    runSteps.filter(isRenamed).map((step) => step.ideaId),
  );
  const craft = craftFor(plan, pack);
  const sheet = {
    party,
    eatsAtCraft,
    roles: spans.map(({ role }) => role),
    mealOffset: spans.find(({ role }) => role === 'meal')?.offsetMin ?? 0,
  };

  const fresh = spans.map(({ role, current, ...span }) => {
    const isOwn = ({ id }: { id: string }): boolean => id === current?.ideaId;
    const ideas = isRenamed(current)
      ? { craft: pack.crafts.find(isOwn), game: pack.games.find(isOwn) }
      : { craft, game: placed.get(role) };
    const crafts = role === 'craft' ? chosenFrom(plan, pack.crafts) : [];
    const spares = role === 'game' ? spare : crafts.filter(({ id }) => id !== ideas.craft?.id);
    return {
      ...generatedFrom(party, sourceOf(role)),
      ...wordingFor(role, { ...sheet, ...span, ...ideas, spares }),
      durationMin: span.minutes,
      fittedTo: fitKey(party),
    };
  });
  return { ...plan, runSteps: regenerate(party, runSteps, endToEnd(fresh), { merge: keepEdits }) };
}
