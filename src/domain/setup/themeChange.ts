import { chosenIdeas } from '@/domain/ideas/shelves';
import { countOf } from '@/domain/lists';
import { type ThemeChoice, themeName } from '@/domain/packs/catalogue';
import type { Pack } from '@/domain/packs/schema';
import type { Plan } from '@/domain/plan';
import { counted } from '@/domain/words';

/** What a new theme or style would replace and keep. Undefined when neither changes. */
export function themeChangeMessage(plan: Plan, pack: Pack, next: ThemeChoice): string | undefined {
  const newTheme = next.themeId !== plan.party.themeId;
  if (!newTheme && next.subStyleId === plan.party.subStyleId) return undefined;

  const lost = countOf(chosenIdeas(plan, pack), (idea) => newTheme || idea.subStyleId);
  const replaced = newTheme
    ? "the suggested games, craft and party bag, and the theme's own tasks"
    : "the style's suggested games and party bag";
  const setAside = lost
    ? ` ${counted(lost, 'idea')} chosen from ${themeName(plan.party)} will be set aside until you change back.`
    : '';

  return `Replaced: ${replaced}.${setAside}\n\nKept: guests, budget, ticked tasks, and whatever you added or edited.`;
}
