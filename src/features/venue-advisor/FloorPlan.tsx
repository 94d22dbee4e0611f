import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { Art } from '@/components/Art';
import { Panel } from '@/components/Card';
import { Text } from '@/components/Text';
import type { Venue } from '@/domain/packs/vocabulary';
import { listed } from '@/domain/words';
import { useColours } from '@/theme/colours';
import { size, space } from '@/theme/metrics';

import { type Box, FLOORS, SHEET, type Zone } from './floors';

const STOOL = { radius: 4, gap: 6, spacing: 20 };
const ART_SIZES: Record<Zone['shape'], number> = { open: 52, table: 26, spot: 26 };

function Stools({ box: [x, y, width, height] }: { box: Box }): ReactElement {
  const count = Math.floor(width / STOOL.spacing);
  const places = Array.from({ length: count }, (_, index) => x + ((index + 0.5) * width) / count);
  return (
    <G fill={useColours().accent} fillOpacity={0.55}>
      {[y - STOOL.gap, y + height + STOOL.gap].flatMap((cy) =>
        places.map((cx) => <Circle key={`${cx} ${cy}`} cx={cx} cy={cy} r={STOOL.radius} />),
      )}
    </G>
  );
}

function Footprint({ zone: { shape, box } }: { zone: Zone }): ReactElement {
  const { accent, card } = useColours();
  const [x, y, width, height] = box;
  const paints = {
    open: { rx: 28, fill: accent, fillOpacity: 0.14 },
    table: { rx: 8, fill: card, stroke: accent, strokeWidth: 1.5 },
    spot: { rx: 10, fill: card, fillOpacity: 0.75 },
  };
  return (
    <>
      <Rect x={x} y={y} width={width} height={height} {...paints[shape]} />
      {shape === 'table' && <Stools box={box} />}
    </>
  );
}

function placed([x, y, width, height]: Box, scale: number): ViewStyle {
  return { left: x * scale, top: y * scale, width: width * scale, height: height * scale };
}

/** One way to lay a venue out, seen from above. `partyArt` marks the games. */
export function FloorPlan({ venue, partyArt }: { venue: Venue; partyArt: string }): ReactElement {
  const { accent } = useColours();
  const { caption, walls, doors, boundary, entranceX, zones, scenery } = FLOORS[venue];
  // The screen's gutters and the panel's padding come off both sides.
  const width = Math.min(useWindowDimensions().width, size.column) - 4 * space.lg;
  const scale = width / SHEET.width;

  return (
    <Panel washed>
      <View
        accessible
        role="img"
        aria-label={`Floor plan: ${listed(zones.map(({ label }) => label.toLowerCase()))}`}
        style={styles.drawing}
      >
        <Svg
          width={width}
          height={SHEET.height * scale}
          viewBox={`0 0 ${SHEET.width} ${SHEET.height}`}
        >
          {zones.map((zone) => (
            <Footprint key={zone.label} zone={zone} />
          ))}
          <G fill="none" stroke={accent} strokeLinecap="round" strokeLinejoin="round">
            {walls && <Path d={walls} strokeWidth={3.5} />}
            {doors && <Path d={doors} strokeOpacity={0.55} />}
            {boundary && <Path d={boundary} strokeWidth={2.5} strokeDasharray="1 7" />}
            <Path d={`M${entranceX} 222v-20m-6 6l6 -6l6 6`} strokeWidth={2.5} />
          </G>
        </Svg>
        {scenery?.map(({ art, box }) => (
          <View key={box.join()} style={[styles.place, placed(box, scale)]}>
            <Art code={art} size={box[2] * scale} />
          </View>
        ))}
        {zones.map(({ label, art = partyArt, shape, box }) => (
          <View key={label} style={[styles.place, placed(box, scale)]}>
            <Art code={art} size={ART_SIZES[shape] * scale} />
            <Text variant="dock">{label}</Text>
          </View>
        ))}
      </View>
      <Text variant="small">{caption}</Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  drawing: { alignSelf: 'center' },
  place: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
