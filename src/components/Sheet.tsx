import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardLift } from '@/native/keyboard';
import { Moving } from '@/native/Moving';
import { Springy } from '@/native/Springy';
import { column, corner, size, space } from '@/theme/metrics';
import { MOVES } from '@/theme/movement';
import { paintedStyles } from '@/theme/paintedStyles';

import { Button, RoundButton } from './Button';
import { SubmitContext } from './form/submit';
import { Layer } from './Layer';
import { Overlays } from './overlays/Overlays';
import { askToDiscard } from './overlays/questions';
import { Scroller } from './Scroller';
import { Text } from './Text';

/** Does the work and says whether it went ahead. If it did, the sheet closes. */
type Attempt = () => boolean;

type Props = {
  title: string;
  /** Called once the sheet has slid away. Stop rendering it then. */
  onClose: () => void;
  /** Whether closing would lose something that the parent entered. */
  changed?: boolean;
  onSave?: Attempt;
  onDelete?: Attempt;
  /** A main button at the foot, for a sheet whose outcome is not "Save". */
  confirm?: { label: string; onPress: Attempt; disabled?: boolean };
  /** Stays at the foot, above `confirm`. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The one sheet. It is open while it is rendered. Render a second sheet inside the first. */
export function Sheet({
  title,
  onClose,
  changed,
  onSave,
  onDelete,
  confirm,
  footer,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [leaving, setLeaving] = useState(false);
  // Read at once, so that a double tap saves once.
  const finished = useRef(false);

  function attempt(work: Attempt | undefined): void {
    if (finished.current || !work?.()) return;
    finished.current = true;
    setLeaving(true);
  }

  async function dismiss(): Promise<void> {
    if (finished.current) return;
    const sure = !changed || (await askToDiscard());
    attempt(() => sure);
  }

  return (
    <Layer label={title} onDismiss={dismiss}>
      <Moving move={leaving ? MOVES.fadeOut : MOVES.fadeIn} style={styles.scrim}>
        <Springy
          aria-hidden
          accessible={false}
          tabIndex={undefined}
          onPress={dismiss}
          style={StyleSheet.absoluteFill}
        />
      </Moving>
      <KeyboardLift style={[styles.place, { paddingTop: insets.top + space.xl }]}>
        <Moving
          move={leaving ? MOVES.sink : MOVES.rise}
          onEnd={leaving ? onClose : undefined}
          style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, space.lg) }]}
        >
          <View style={styles.header}>
            <RoundButton icon="close" label="Close" onPress={dismiss} />
            <Text level={2} variant="heading" centred numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <View style={styles.corner}>
              {onSave && (
                <RoundButton
                  icon="check"
                  kind="primary"
                  label="Save"
                  onPress={() => attempt(onSave)}
                />
              )}
            </View>
          </View>
          <Scroller contentContainerStyle={styles.body}>
            <SubmitContext value={onSave && ((): void => attempt(onSave))}>
              {children}
            </SubmitContext>
            {onDelete && (
              <Button
                kind="danger"
                icon="delete"
                label="Delete"
                onPress={() => attempt(onDelete)}
              />
            )}
          </Scroller>
          {footer || confirm ? (
            <View style={styles.footer}>
              {footer}
              {confirm && <Button {...confirm} onPress={() => attempt(confirm.onPress)} />}
            </View>
          ) : null}
        </Moving>
      </KeyboardLift>
      <Overlays inModal />
    </Layer>
  );
}

const useStyles = paintedStyles((colours) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colours.scrim },
  place: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    ...column,
    flexShrink: 1,
    borderTopLeftRadius: corner.hero,
    borderTopRightRadius: corner.hero,
    backgroundColor: colours.page,
    boxShadow: `0 -1px 0 ${colours.hairline}`,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.lg },
  title: { flex: 1 },
  corner: { width: size.touch },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
}));
