import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useDesk } from '@/blocks/party/context';
import { Meter } from '@/components/Meter';
import type { ListParts } from '@/components/Screen';
import { Scroller } from '@/components/Scroller';
import { Text } from '@/components/Text';
import { useTopBarHeight } from '@/components/TopBar';
import type { BagTotals } from '@/domain/bags/cost';
import { standing } from '@/domain/bags/describe';
import { Moving } from '@/native/Moving';
import { column, space } from '@/theme/metrics';
import { MOVES } from '@/theme/movement';
import { paintedStyles } from '@/theme/paintedStyles';

/** How far the screen scrolls before the summary's figures start to pass under the bar. */
const FIGURES_TOP = 104;

type Props = ListParts & { totals: BagTotals; bags: number; estimate: number | undefined };

/** The screen's scroller, which pins the totals under the bar once the summary has gone by. */
export function TotalsScroller({
  header,
  contentStyle,
  onScroll,
  totals,
  bags,
  estimate,
}: Props): ReactElement {
  const styles = useStyles();
  const top = useTopBarHeight();
  const { formats } = useDesk();
  const [pinned, setPinned] = useState(false);

  return (
    <>
      <Scroller
        avoidsKeyboard
        scrollEventThrottle={32}
        contentContainerStyle={contentStyle}
        onScroll={(event) => {
          onScroll(event);
          setPinned(event.nativeEvent.contentOffset.y > FIGURES_TOP);
        }}
      >
        {header}
      </Scroller>
      {pinned && (
        <Moving aria-hidden move={MOVES.drop} style={[styles.strip, { top }]}>
          <View style={styles.content}>
            <View style={styles.words}>
              <Text variant="label" tabular style={styles.fact}>
                {formats.money(totals.perBag)} a bag · {formats.money(totals.overall)} for {bags}
              </Text>
              <Text
                variant="small"
                tone={totals.inPacks > (estimate ?? Infinity) ? 'danger' : 'soft'}
                style={styles.fact}
              >
                {estimate === undefined
                  ? `${formats.money(totals.inPacks)} in whole packs`
                  : standing(totals.inPacks, estimate, formats)}
              </Text>
            </View>
            {estimate !== undefined && (
              <Meter label="Cost in whole packs" value={totals.inPacks} max={estimate} />
            )}
          </View>
        </Moving>
      )}
    </>
  );
}

const useStyles = paintedStyles((colours) => ({
  strip: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    borderBottomColor: colours.hairline,
    backgroundColor: colours.page,
  },
  content: { ...column, gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.sm },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  fact: { maxWidth: '100%' },
}));
