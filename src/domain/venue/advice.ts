import type { IdeaGroup } from '@/domain/ideas/shelves';
import { forParty } from '@/domain/ideas/suitability';
import { themeName } from '@/domain/packs/catalogue';
import type { Pack } from '@/domain/packs/schema';
import type { Venue } from '@/domain/packs/vocabulary';
import type { Party } from '@/domain/records/party';

import { COMMON_TIPS } from './commonTips';

/** The theme's tips for a kind of venue, then those for any party held there. */
export function venueAdvice(party: Party, pack: Pack, venue: Venue): IdeaGroup[] {
  const themed = forParty(party, pack.venueTips).filter((tip) => tip.venue === venue);
  const common = Object.entries(COMMON_TIPS[venue]).map(([title, ideas]) => ({ title, ideas }));
  return [{ title: `${themeName(party)} theme`, ideas: themed }, ...common]
    .filter(({ ideas }) => ideas.length > 0)
    .map((group) => ({ ...group, tool: 'venue-advisor' }));
}
