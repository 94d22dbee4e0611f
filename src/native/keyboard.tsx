import type { ReactElement, RefAttributes } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { size, space } from '@/theme/metrics';

// A browser keeps the focused field clear of the keyboard by itself.
export { View as KeyboardLift } from 'react-native';

export function KeyboardScroll({
  style,
  onScroll,
  ...props
}: ScrollViewProps & RefAttributes<ScrollView>): ReactElement {
  return (
    <ScrollView
      {...props}
      style={[styles.scroller, style]}
      // A scroll's last event comes late, and a screen that is covered by then reads as at the top.
      onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)}
    />
  );
}

/** Whatever Tab reaches is brought out from under the top bar and the dock. */
const CLEAR_OF_BARS: object = { scrollPaddingBlock: `${size.dock + space.xxl}px` };

const styles = StyleSheet.create({ scroller: CLEAR_OF_BARS });
