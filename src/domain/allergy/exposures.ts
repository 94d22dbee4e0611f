import { fillerOf } from '@/domain/bags/items';
import type { Contents } from '@/domain/dietary/match';
import { isKnownDish, lineArt, lineContents } from '@/domain/food/menu';
import type { Idea } from '@/domain/ideas/idea';
import { chosenOn, type Shelf } from '@/domain/ideas/shelves';
import { contentsOf } from '@/domain/ideas/supplies';
import type { Pack } from '@/domain/packs/schema';
import type { Plan } from '@/domain/plan';
import { ideaOfStep } from '@/domain/runSheet/describe';
import { isEdited, orderedSteps, stageOf } from '@/domain/runSheet/steps';

/** Something that a child will eat or handle. It is not `known` if the parent wrote or renamed it. */
export type Exposure = { name: string; art: string; contents: Contents; known: boolean };

function fromIdea(pack: Pack, idea: Idea): Exposure {
  return { name: idea.title, art: idea.art, contents: contentsOf(pack, idea), known: true };
}

function onTheMenu(plan: Plan, pack: Pack): Exposure[] {
  return plan.foodLines.map((line) => ({
    name: line.name,
    art: lineArt(pack, line),
    contents: lineContents(plan, pack, line),
    known: isKnownDish(pack, line),
  }));
}

function onTheRunSheet(plan: Plan, pack: Pack): Exposure[] {
  return orderedSteps(plan).flatMap((step) => {
    const idea = ideaOfStep(pack, step);
    const renamed = stageOf(step) === 'party' && isEdited(step, 'title');
    if (!idea && !renamed) return [];
    const contents = idea ? contentsOf(pack, idea) : {};
    return [{ name: step.title, art: step.art, contents, known: !renamed }];
  });
}

function inTheBags(plan: Plan, pack: Pack): Exposure[] {
  return plan.bagItems.map((item) => ({
    name: item.name,
    art: item.art,
    contents: item,
    known: fillerOf(pack, item)?.title === item.name,
  }));
}

/** Everything in the plan that can carry an allergen, by where a child meets it. */
export function exposuresOf(plan: Plan, pack: Pack): [place: string, items: Exposure[]][] {
  const chosen = (...shelves: Shelf[]): Exposure[] =>
    shelves
      .flatMap((shelf) => chosenOn(plan, pack, shelf))
      .filter(({ id }) => !plan.runSteps.some(({ ideaId }) => ideaId === id))
      .map((idea) => fromIdea(pack, idea));

  return [
    ['On the menu', onTheMenu(plan, pack)],
    ['The cake', chosen('cake')],
    ['Crafts and games', [...onTheRunSheet(plan, pack), ...chosen('crafts', 'games')]],
    ['Decorations and costumes', chosen('decorations', 'costumes')],
    ['In the party bags', inTheBags(plan, pack)],
  ];
}
