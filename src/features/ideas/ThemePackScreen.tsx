import { type ReactElement, useState } from 'react';

import { IdeaList } from '@/blocks/ideas/IdeaList';
import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { Button } from '@/components/Button';
import { ChipBar, optionsFrom } from '@/components/Chips';
import { Empty } from '@/components/Empty';
import { Hero } from '@/components/Hero';
import { Tag } from '@/components/Tag';
import { costOfIdeas } from '@/domain/ideas/cost';
import { chosenIdeas, chosenOn, type Shelf, shelfFor } from '@/domain/ideas/shelves';
import { artOf, styleOf, themeOf } from '@/domain/packs/catalogue';
import { spelled } from '@/domain/words';

import { PickSheet } from './PickSheet';
import { SECTIONS } from './sections';

const SHELVES = optionsFrom(SECTIONS);
const CHIPS = [...SHELVES, { value: 'chosen', label: 'All chosen' } as const];

export function ThemePackScreen(): ReactElement {
  const plan = usePlan();
  const pack = usePack();
  const { party } = plan;
  const { formats, readOnly } = useDesk();
  const [section, setSection] = useState<Shelf | 'chosen'>('games');
  const [picking, setPicking] = useState(false);

  const theme = themeOf(party);
  const style = styleOf(party);
  const [first, second, , , companion] = artOf(party);
  const chosen = chosenIdeas(plan, pack);
  const groups =
    section === 'chosen'
      ? SHELVES.map(({ value, label }) => ({
          title: label,
          tool: value,
          ideas: chosenOn(plan, pack, value),
        })).filter(({ ideas }) => ideas.length > 0)
      : shelfFor(plan, pack, section);

  return (
    <IdeaList
      tool="theme-pack"
      groups={groups}
      hero={
        <Hero
          title={style?.name ?? theme.name}
          lines={[`${theme.tagline} Picked for ${spelled(party.childAge)}-year-olds.`]}
          art={[style ? first : second, companion]}
        >
          <Tag
            onWash
            icon="chosen"
            label={
              chosen.length
                ? `${chosen.length} chosen · ${formats.estimate(costOfIdeas(plan, pack, chosen))}`
                : 'Nothing chosen yet'
            }
          />
        </Hero>
      }
      footer={
        !readOnly && (
          <Button icon="sparkles" label="Pick the rest for me" onPress={() => setPicking(true)} />
        )
      }
    >
      <ChipBar<Shelf | 'chosen'>
        label="Section"
        options={CHIPS}
        value={section}
        onChange={setSection}
      />
      {groups.length === 0 && (
        <Empty
          art={first}
          title="Nothing chosen yet"
          message="Tick the ideas that you like, and they gather here."
        />
      )}
      {picking && <PickSheet onClose={() => setPicking(false)} />}
    </IdeaList>
  );
}
