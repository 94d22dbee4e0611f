import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Art } from '@/components/Art';
import { Grid } from '@/components/Grid';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useRoom } from '@/components/useRoom';
import { Moving } from '@/native/Moving';
import { loadSound, type Sound } from '@/native/sounds';
import { FLAG_COLOURS, useColours } from '@/theme/colours';
import { corner, space } from '@/theme/metrics';
import { type Move, pace } from '@/theme/movement';

type PadProps = { name: string; art: string; file: number; colour?: string };

const [RED, YELLOW, GREEN, BLUE, PURPLE] = FLAG_COLOURS;

const PADS: PadProps[] = [
  { name: 'Buzzer', art: '1f6a8', colour: RED, file: require('@/assets/sounds/buzzer.wav') },
  { name: 'Ding', art: '1f514', colour: YELLOW, file: require('@/assets/sounds/ding.wav') },
  {
    name: 'Drum roll',
    art: '1f941',
    colour: GREEN,
    file: require('@/assets/sounds/drum-roll.wav'),
  },
  { name: 'Fanfare', art: '1f3ba', colour: PURPLE, file: require('@/assets/sounds/fanfare.wav') },
  { name: 'Whistle', art: '26bd', file: require('@/assets/sounds/whistle.wav') },
  {
    name: 'Sad trombone',
    art: '1f622',
    colour: BLUE,
    file: require('@/assets/sounds/sad-trombone.wav'),
  },
];

const STILL: Move = { duration: 0, easing: 'spring' };

/** A new move each time, so that a quick second tap plays it again. */
function jolt(): Move {
  return { from: { scale: 1.35, degrees: -14 }, duration: pace.slow, easing: 'spring' };
}

function Pad({ name, art, file, colour }: PadProps): ReactElement {
  const { soft } = useColours();
  const tint = colour ?? soft;
  const sound = useRef<Sound>(undefined);
  const [move, setMove] = useState(STILL);

  useEffect(() => {
    sound.current = loadSound(file);
    return sound.current.unload;
  }, [file]);

  function strike(): void {
    sound.current?.play();
    setMove(jolt());
  }

  return (
    <Tap
      haptic="thump"
      onPress={strike}
      style={[styles.pad, { backgroundColor: `${tint}47`, boxShadow: `inset 0 -5px 0 ${tint}8C` }]}
    >
      <Moving move={move}>
        <Art code={art} size={60} />
      </Moving>
      <Text variant="heading" centred>
        {name}
      </Text>
    </Tap>
  );
}

export function Pads(): ReactElement {
  return (
    <Grid columns={useRoom() >= 500 ? 3 : 2}>
      {PADS.map((pad) => (
        <Pad key={pad.name} {...pad} />
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  pad: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: space.md,
    paddingBottom: space.lg,
    borderRadius: corner.card,
  },
});
