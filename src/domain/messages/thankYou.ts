import type { Pack } from '@/domain/packs/schema';
import type { Guest } from '@/domain/records/guest';
import type { Party } from '@/domain/records/party';

import { messageOf, personalised } from './wording';

/** What parents write in a gift note when there is no gift to name. */
const NO_GIFT = /^(none|nothing|no|no (gift|present)s?|n\/?a|not sure|tbc)?[\s.?!–—-]*$/i;

function giftSentence(giftNote: string): string {
  const gift = giftNote.replace(/\s+/g, ' ').trim();
  if (NO_GIFT.test(gift)) return '';
  return `I love what you gave me, too: ${gift}${/[.!?…]$/.test(gift) ? '' : '.'}`;
}

/** In the birthday child's voice. */
export function thankYouMessage(party: Party, pack: Pack, guest: Guest): string {
  return messageOf(
    `Dear ${guest.childName},`,
    personalised(pack.wording.thankYou, party),
    giftSentence(guest.giftNote),
    `Love from ${party.childName}`,
  );
}
