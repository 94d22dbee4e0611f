import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDesk } from '@/blocks/party/context';
import { Art } from '@/components/Art';
import { Text } from '@/components/Text';
import type { Tally } from '@/domain/shopping/list';
import { dotted } from '@/domain/words';
import { space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

type Props = Tally & { title: string; art: string };

/** The head of a shop section's card, like the sign over an aisle. */
export function SectionSign({ title, art, count, bought, totalMinor }: Props): ReactElement {
  const styles = useStyles();
  const { formats } = useDesk();
  return (
    <View style={styles.sign}>
      <Art code={art} size={28} />
      <View style={styles.words}>
        <Text level={2} variant="strong" style={styles.title}>
          {title}
        </Text>
        <Text variant="smallStrong" tone="soft" tabular>
          {count > 0
            ? dotted(`${bought} of ${count}`, totalMinor > 0 && formats.money(totalMinor))
            : 'Check you have these'}
        </Text>
      </View>
    </View>
  );
}

const useStyles = paintedStyles((colours) => ({
  sign: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colours.wash,
    // Covers the hairline of the first row.
    marginBottom: -1,
    zIndex: 1,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  title: { flexGrow: 1, maxWidth: '100%' },
}));
