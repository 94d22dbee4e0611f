import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Callout } from '@/components/Callout';
import { store, useStored } from '@/data/appStore';
import { troubleMessage } from '@/data/store/messages';
import { column, space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

/** Says, above every screen, when something could not be saved or read. */
export function StorageAlerts({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const saveFailed = useStored((state) => state.saveFailed);
  const trouble = useStored((state) => troubleMessage(state.troubles));
  const [dismissed, setDismissed] = useState<string>();
  const news = trouble === dismissed ? undefined : trouble;
  const showing = saveFailed || news !== undefined;

  return (
    <View style={styles.app}>
      {showing && (
        <View role="alert" style={[styles.alerts, { marginTop: insets.top }]}>
          {saveFailed && (
            <Callout
              tone="danger"
              message="Could not save. Your changes are here while Bunting stays open. Free up some space, then retry."
              action={{ label: 'Retry', onPress: store.flush }}
            />
          )}
          {news && (
            <Callout
              tone="caution"
              message={news}
              action={{ label: 'OK', onPress: () => setDismissed(news) }}
            />
          )}
        </View>
      )}
      <SafeAreaInsetsContext value={showing ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = paintedStyles((colours) => ({
  app: { flex: 1, backgroundColor: colours.page },
  alerts: { ...column, gap: space.sm, padding: space.sm },
}));
