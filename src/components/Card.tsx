import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { corner, space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

type CardProps = Pick<ViewProps, 'style' | 'children'> & {
  /** Shows the first hairline too, for a card that carries on from the one above. */
  ruled?: boolean;
};

/** A group of rows or fields. Each draws the hairline above it, and the card hides the first. */
export function Card({ style, ruled, children }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      <View style={!ruled && styles.rows}>{children}</View>
    </View>
  );
}

/** One line of a card, for content that is not a `Row` or a field. */
export function CardLine({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useStyles().line, style]} />;
}

/** A padded card for free content, plain or in the theme's wash. */
export function Panel({ washed, style, ...props }: ViewProps & { washed?: boolean }): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles.panel, washed && styles.washed, style]} />;
}

const useStyles = paintedStyles((colours) => ({
  card: { borderRadius: corner.card, backgroundColor: colours.card, overflow: 'hidden' },
  rows: { marginTop: -1 },
  line: {
    marginHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colours.hairline,
    backgroundColor: colours.card,
  },
  panel: { padding: space.lg, gap: space.sm },
  washed: { backgroundColor: colours.wash },
}));
