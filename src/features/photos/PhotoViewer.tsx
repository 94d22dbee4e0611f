import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useRef, useState } from 'react';
import { type NativeScrollEvent, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhotoImage } from '@/blocks/keepsakes/PhotoImage';
import { useDesk, usePlan } from '@/blocks/party/context';
import { Button, RoundButton } from '@/components/Button';
import { Layer } from '@/components/Layer';
import { Overlays } from '@/components/overlays/Overlays';
import { Text } from '@/components/Text';
import { deletePhoto } from '@/data/deletion';
import { makeCover } from '@/domain/keepsakes/photos';
import { themeOf } from '@/domain/packs/catalogue';
import { Moving } from '@/native/Moving';
import { PaletteContext, paletteFor } from '@/theme/colours';
import { column, space } from '@/theme/metrics';
import { MOVES } from '@/theme/movement';
import { paintedStyles } from '@/theme/paintedStyles';

type Props = { startAt: number; onClose: () => void };

function Slides({ startAt, onClose }: Props): ReactElement {
  const styles = useStyles();
  const { photos } = usePlan();
  const { edit } = useDesk();
  const { top, bottom } = useSafeAreaInsets();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const pager = useRef<ScrollView>(null);
  const [page, setPage] = useState(startAt);
  const index = Math.max(0, Math.min(page, photos.length - 1));
  const photo = photos[index];

  function turnTo(next: number): void {
    setPage(next);
    pager.current?.scrollTo({ x: next * width, animated: false });
  }

  function followSwipe({ contentOffset, layoutMeasurement }: NativeScrollEvent): void {
    // While the screen turns, offsets arrive that were measured at another width.
    if (Math.abs(layoutMeasurement.width - width) < 1) setPage(Math.round(contentOffset.x / width));
  }

  // Fading gives the question about the last photo time to close: iOS closes one modal at a time.
  if (!photo)
    return <Moving key="gone" move={MOVES.fadeOut} onEnd={onClose} style={styles.viewer} />;

  return (
    <Moving
      move={MOVES.fadeIn}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}
    >
      <View style={styles.bar}>
        <RoundButton icon="close" label="Close" onPress={onClose} />
        <Text level={2} variant="heading" aria-live="polite" centred tabular style={styles.middle}>
          {index + 1} of {photos.length}
        </Text>
        <RoundButton
          kind="danger"
          icon="delete"
          label="Delete"
          onPress={() => deletePhoto(photo)}
        />
      </View>
      <ScrollView
        key={width}
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onContentSizeChange={() => turnTo(index)}
        onScroll={({ nativeEvent }) => followSwipe(nativeEvent)}
      >
        {photos.map((other, place) => (
          <View key={place} aria-hidden={place !== index} style={[styles.slide, { width }]}>
            {Math.abs(place - index) <= 1 && (
              <PhotoImage photo={other} fit="contain" label={`Photo ${place + 1}`} />
            )}
          </View>
        ))}
      </ScrollView>
      <View style={styles.bar}>
        <RoundButton
          icon="back"
          label="Previous photo"
          disabled={index === 0}
          onPress={() => turnTo(index - 1)}
        />
        <View style={styles.middle}>
          <Button
            compact
            kind="secondary"
            label={index === 0 ? 'Cover photo' : 'Use as cover'}
            disabled={index === 0}
            onPress={() => edit((plan) => makeCover(plan, photo.id)) && turnTo(0)}
          />
        </View>
        <RoundButton
          icon="forward"
          label="Next photo"
          disabled={index === photos.length - 1}
          onPress={() => turnTo(index + 1)}
        />
      </View>
    </Moving>
  );
}

/** The party's photos, one to a screen. It is dark in either scheme, so that they stand out. */
export function PhotoViewer(props: Props): ReactElement {
  return (
    <Layer label="Photos" onDismiss={props.onClose}>
      <PaletteContext value={paletteFor('dark', themeOf(usePlan().party))}>
        <Slides {...props} />
        <Overlays inModal />
      </PaletteContext>
      <StatusBar style="light" />
    </Layer>
  );
}

const useStyles = paintedStyles((colours) => ({
  viewer: { flex: 1, backgroundColor: colours.page },
  bar: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  middle: { flex: 1 },
  slide: { height: '100%' },
}));
