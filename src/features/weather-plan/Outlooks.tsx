import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesk } from '@/blocks/party/context';
import { Art } from '@/components/Art';
import { Panel } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { Text } from '@/components/Text';
import { venueLine } from '@/domain/party/describe';
import type { Party } from '@/domain/records/party';
import { useLargeText } from '@/theme/lettering';

type OutlookProps = { art: string; weather: string; place: string };

function Outlook({ art, weather, place }: OutlookProps): ReactElement {
  const { readOnly } = useDesk();
  return (
    <Panel washed style={styles.outlook}>
      <Art code={art} size={52} />
      <View>
        <Text variant="small" tone="soft">
          {weather}
        </Text>
        {/* One line, so that the field below stays still as it is typed in. */}
        <Text variant="strong" numberOfLines={readOnly ? undefined : 1}>
          {place}
        </Text>
      </View>
    </Panel>
  );
}

/** Where the party is in each kind of weather. */
export function Outlooks({ party }: { party: Party }): ReactElement {
  return (
    <Grid columns={useLargeText() ? 1 : 2}>
      <Outlook art="1f31e" weather="If it is dry" place={venueLine(party)} />
      <Outlook art="2614" weather="If it pours" place={party.backupVenue || 'No backup'} />
    </Grid>
  );
}

const styles = StyleSheet.create({ outlook: { flexGrow: 1 } });
