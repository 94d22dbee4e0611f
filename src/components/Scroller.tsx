import { createContext, type ReactElement, use, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { KeyboardScroll } from '@/native/keyboard';

/** Room above a revealed view for its field and for the bar over the screen. */
const HEADROOM = 200;

const RevealContext = createContext<(view: View) => void>(() => {});

/** Gives the function that scrolls a view of the enclosing screen or sheet into sight. */
export function useReveal(): (view: View) => void {
  return use(RevealContext);
}

type Props = ScrollViewProps & {
  /** For a scroller whose parent does not already make room for the keyboard. */
  avoidsKeyboard?: boolean;
};

export function Scroller({
  avoidsKeyboard,
  contentContainerStyle,
  children,
  ...props
}: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const Container = avoidsKeyboard ? KeyboardScroll : ScrollView;

  function reveal(view: View): void {
    if (!content.current) return;
    view.measureLayout(content.current, (_left, top) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - HEADROOM), animated: false }),
    );
  }

  return (
    <Container
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
      {...props}
    >
      <View ref={content} collapsable={false} style={[styles.grow, contentContainerStyle]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
