import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PackSample } from '@/blocks/ideas/PackSample';
import { Button } from '@/components/Button';
import { ErrorLine } from '@/components/form/Field';
import type { Form } from '@/components/form/useForm';
import { Grid } from '@/components/Grid';
import { Section } from '@/components/Section';
import { useRoom } from '@/components/useRoom';
import { LIMITS } from '@/domain/limits';
import { type Theme, THEMES } from '@/domain/packs/catalogue';
import { readWholeNumber } from '@/domain/reading';
import type { SetupDraft } from '@/domain/setup/draft';

import { PictureRadio } from './PictureRadio';
import { ThemeTiles } from './ThemeTiles';
import { useThemeChoice } from './useThemeChoice';

/** The room that a tile needs for "Superheroes". */
const TILE_ROOM = 93;

type Props = { form: Form<SetupDraft>; isLocked: (theme: Theme) => boolean };

export function ThemePicker({ form, isLocked }: Props): ReactElement {
  const { themeId, subStyleId } = form.draft;
  const { error } = form.field('themeId');
  const [sampling, setSampling] = useState(false);
  const columns = Math.max(2, Math.min(5, Math.floor(useRoom() / TILE_ROOM)));
  const current = THEMES.find(({ id }) => id === themeId);
  const age = readWholeNumber(form.draft.childAge, 1, LIMITS.age);
  const choose = useThemeChoice(themeId, isLocked, form.set);

  return (
    <>
      <Section title="Theme">
        {error && <ErrorLine error={error} />}
        <ThemeTiles columns={columns} chosenId={themeId} isLocked={isLocked} onPress={choose} />
        <Button
          compact
          kind="secondary"
          icon="look"
          label="Look inside a pack"
          onPress={() => setSampling(true)}
        />
      </Section>
      {current?.isPro && !isLocked(current) && (
        <Section title="Style">
          <View role="radiogroup" aria-label="Style">
            <Grid columns={columns >= 4 ? 4 : 2}>
              {current.subStyles.map(({ id, name, art }) => (
                <PictureRadio
                  key={id}
                  name={name}
                  art={art}
                  chosen={id === subStyleId}
                  onPress={() => form.set({ subStyleId: id })}
                />
              ))}
            </Grid>
          </View>
        </Section>
      )}
      {sampling && (
        <PackSample
          themeId={themeId || 'dinosaurs'}
          childAge={age.ok ? age.value : undefined}
          onClose={() => setSampling(false)}
        />
      )}
    </>
  );
}
