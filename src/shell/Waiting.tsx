import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { BackButton } from '@/blocks/BackButton';
import { Empty } from '@/components/Empty';
import { Screen } from '@/components/Screen';
import { useColours } from '@/theme/colours';

/** Stands in for a screen that a browser is still fetching, or could not fetch. */
export function Waiting({ failed }: { failed: boolean | undefined }): ReactElement {
  const { soft } = useColours();

  return (
    <Screen compact title={failed ? 'Bunting' : ''} leading={<BackButton />}>
      {failed ? (
        <Empty
          art="1f388"
          title="Bunting did not finish loading"
          message="Check your connection, then try again. Your plans are just as you left them."
          action={{ label: 'Try again', onPress: () => reloadAppAsync() }}
        />
      ) : (
        <ActivityIndicator aria-label="Loading" size="large" color={soft} style={styles.fill} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
