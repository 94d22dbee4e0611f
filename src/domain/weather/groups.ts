import { isMarked } from '@/domain/ideas/choices';
import type { IdeaGroup } from '@/domain/ideas/shelves';
import { forStyle } from '@/domain/ideas/suitability';
import { countOf } from '@/domain/lists';
import type { ContentItem, Pack } from '@/domain/packs/schema';
import type { Plan } from '@/domain/plan';
import type { Party } from '@/domain/records/party';
import { counted, dotted } from '@/domain/words';

import { GUEST_CHECKLIST, SUNNY_TIPS, WET_TIPS } from './tips';

const tool = 'weather-plan';

function tipGroups(party: Party, pack: Pack): IdeaGroup[] {
  const themed = (weather: 'sun' | 'rain'): ContentItem[] =>
    forStyle(party, pack.weatherTips).filter((tip) => tip.weather === weather);
  return [
    { tool, title: 'Sunny-day tips', ideas: [...themed('sun'), ...SUNNY_TIPS] },
    { tool, title: 'Wet-day tips', ideas: [...themed('rain'), ...WET_TIPS] },
  ];
}

/** The tips, with the theme's leading, and then the checklist. */
export function weatherGroups(party: Party, pack: Pack): IdeaGroup[] {
  return [
    ...tipGroups(party, pack),
    { tool, title: 'Telling the guests', ideas: GUEST_CHECKLIST, mark: 'done' },
  ];
}

export function weatherProgress(plan: Plan, pack: Pack): string {
  const offered = tipGroups(plan.party, pack).flatMap(({ ideas }) => ideas);
  const chosen = countOf(offered, ({ id }) => isMarked(plan, id));
  const done = countOf(GUEST_CHECKLIST, ({ id }) => isMarked(plan, id, 'done'));
  return dotted(
    chosen > 0 && `${counted(chosen, 'tip')} chosen`,
    `${done} of ${GUEST_CHECKLIST.length} steps done`,
  );
}
