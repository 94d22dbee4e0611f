import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Grid } from '@/components/Grid';
import { type Theme, THEMES } from '@/domain/packs/catalogue';
import { Accent } from '@/theme/Accent';

import { PictureRadio } from './PictureRadio';

type Props = {
  columns: number;
  chosenId: string;
  isLocked: (theme: Theme) => boolean;
  onPress: (theme: Theme) => void;
};

export function ThemeTiles({ columns, chosenId, isLocked, onPress }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label="Theme">
      <Grid columns={columns}>
        {THEMES.map((theme) => (
          <Accent key={theme.id} theme={theme}>
            <PictureRadio
              name={theme.name}
              art={theme.art[0]}
              chosen={theme.id === chosenId}
              locked={isLocked(theme)}
              onPress={() => onPress(theme)}
            />
          </Accent>
        ))}
      </Grid>
    </View>
  );
}
