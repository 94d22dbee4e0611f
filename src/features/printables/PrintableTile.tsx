import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { themeOf } from '@/domain/packs/catalogue';
import { type PrintableId, PRINTABLES } from '@/domain/print/printables';
import type { Party } from '@/domain/records/party';
import { PaletteContext, paletteFor } from '@/theme/colours';
import { corner, space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

import { Miniature } from './Miniature';

type Props = { id: PrintableId; party: Party; onOpen: (id: PrintableId) => void };

export function PrintableTile({ id, party, onOpen }: Props): ReactElement {
  const styles = useStyles();
  const { name, blurb } = PRINTABLES[id];

  return (
    <Tap onPress={() => onOpen(id)} style={styles.tile}>
      <View aria-hidden style={styles.table}>
        {/* Paper is white in the dark too. */}
        <PaletteContext value={paletteFor('light', themeOf(party))}>
          <Miniature id={id} party={party} />
        </PaletteContext>
      </View>
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        <Text variant="small" tone="soft">
          {blurb}
        </Text>
      </View>
    </Tap>
  );
}

const useStyles = paintedStyles((colours) => ({
  tile: {
    flexGrow: 1,
    borderRadius: corner.card,
    backgroundColor: colours.card,
    overflow: 'hidden',
  },
  table: {
    minHeight: 144,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.lg,
    backgroundColor: colours.wash,
  },
  words: { padding: space.md },
}));
