import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { PaperViewProps } from './PaperView';

export function PaperView({ job, label }: PaperViewProps): ReactElement {
  return (
    <WebView
      aria-label={label}
      source={{ html: job.html }}
      javaScriptEnabled={false}
      // An address outside this list would be handed to the phone's browser, and not refused.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      dataDetectorTypes={['none']}
      allowsLinkPreview={false}
      nestedScrollEnabled
      textZoom={100}
      style={styles.clear}
    />
  );
}

const styles = StyleSheet.create({ clear: { backgroundColor: 'transparent' } });
