import { type ReactElement, useState } from 'react';

import { IdeaList } from '@/blocks/ideas/IdeaList';
import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { ChipBar } from '@/components/Chips';
import { costOfIdeas } from '@/domain/ideas/cost';
import { chosenOn, gamesForBand, type Shelf, shelfFor, shotProgress } from '@/domain/ideas/shelves';
import { themeName } from '@/domain/packs/catalogue';
import { AGE_BANDS, type AgeBand, ageBandOf } from '@/domain/party/ages';
import { dotted } from '@/domain/words';

function useChosenLine(shelf: Shelf): string {
  const plan = usePlan();
  const pack = usePack();
  const { formats } = useDesk();
  const chosen = chosenOn(plan, pack, shelf);
  if (chosen.length === 0) return `${themeName(plan.party)}, age ${plan.party.childAge}`;
  return dotted(
    `${chosen.length} chosen`,
    shelf !== 'music' && formats.estimate(costOfIdeas(plan, pack, chosen)),
  );
}

function ShelfScreen({ shelf }: { shelf: Shelf }): ReactElement {
  const groups = shelfFor(usePlan(), usePack(), shelf);
  return <IdeaList tool={shelf} subtitle={useChosenLine(shelf)} groups={groups} />;
}

export const CraftsScreen = (): ReactElement => <ShelfScreen shelf="crafts" />;
export const FoodIdeasScreen = (): ReactElement => <ShelfScreen shelf="food-ideas" />;
export const CostumesScreen = (): ReactElement => <ShelfScreen shelf="costumes" />;
export const DecorationsScreen = (): ReactElement => <ShelfScreen shelf="decorations" />;
export const MusicScreen = (): ReactElement => <ShelfScreen shelf="music" />;

const BANDS = AGE_BANDS.map((band: AgeBand) => ({ value: band, label: band.label }));

export function GamesScreen(): ReactElement {
  const plan = usePlan();
  const pack = usePack();
  const [band, setBand] = useState<AgeBand>(ageBandOf(plan.party.childAge));
  return (
    <IdeaList
      tool="games"
      subtitle={useChosenLine('games')}
      groups={gamesForBand(plan, pack, band)}
    >
      <ChipBar label="Ages" options={BANDS} value={band} onChange={setBand} />
    </IdeaList>
  );
}

export function ShotListScreen(): ReactElement {
  const plan = usePlan();
  const pack = usePack();
  const { done, total } = shotProgress(plan, pack);
  return (
    <IdeaList
      tool="shot-list"
      subtitle={`${done} of ${total} taken`}
      groups={shelfFor(plan, pack, 'shot-list')}
    />
  );
}
