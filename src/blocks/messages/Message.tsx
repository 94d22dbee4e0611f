import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { copyText } from '@/blocks/copyText';
import { usePlan } from '@/blocks/party/context';
import { Art } from '@/components/Art';
import { Button, ButtonRow } from '@/components/Button';
import { Panel } from '@/components/Card';
import { notify } from '@/components/overlays/notices';
import { Text } from '@/components/Text';
import { artOf } from '@/domain/packs/catalogue';
import { offerMessage } from '@/native/messaging';
import { useColours } from '@/theme/colours';
import { corner, space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

const SPEAKER = 56;

type BubbleProps = {
  text: string;
  /** A picture of what the message is about. */
  art: string;
};

/** A message as it will arrive, spoken by the party's own picture. */
export function MessageBubble({ text, art }: BubbleProps): ReactElement {
  const styles = useStyles();
  const { card } = useColours();
  const [speaker] = artOf(usePlan().party);

  return (
    <Panel washed style={styles.chat}>
      <View role="group" aria-label="Message preview" style={styles.bubble}>
        <Text selectable>{text}</Text>
      </View>
      <View aria-hidden style={styles.foot}>
        <Art code={speaker} size={SPEAKER} style={styles.speaker} />
        <Svg width={24} height={18} style={styles.tail}>
          <Path d="M5 0H24Q17 15 0 18Q7 10 5 0Z" fill={card} />
        </Svg>
        <Art code={art} size={40} style={styles.sticker} />
      </View>
    </Panel>
  );
}

async function send(text: string): Promise<void> {
  if (await offerMessage(text)) return;
  await copyText(text, 'Copied, as sharing is not available here. Paste it into a chat.');
}

type ButtonsProps = {
  text: string;
  /** Why the message cannot go yet. Either button says it. */
  refusal?: string;
  /** Called as the text leaves the app, by either button. */
  onHandOver?: () => void;
};

export function MessageButtons({ text, refusal, onHandOver }: ButtonsProps): ReactElement {
  function handOver(way: (text: string) => Promise<void>): void {
    if (refusal) {
      notify(refusal, { problem: true });
      return;
    }
    onHandOver?.();
    void way(text);
  }

  return (
    <ButtonRow>
      <Button kind="secondary" icon="copy" label="Copy" onPress={() => handOver(copyText)} />
      <Button icon="send" label="Send" onPress={() => handOver(send)} />
    </ButtonRow>
  );
}

const useStyles = paintedStyles((colours) => ({
  chat: { gap: 0, padding: space.md, borderRadius: corner.hero },
  bubble: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corner.card,
    backgroundColor: colours.card,
  },
  foot: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.xs },
  speaker: { marginTop: space.xs },
  // Overlaps the bubble, so that no seam shows between them.
  tail: { marginTop: -1 },
  sticker: { marginLeft: 'auto', alignSelf: 'flex-end', transform: [{ rotate: '8deg' }] },
}));
