import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { BackButton } from '@/blocks/BackButton';
import { goHome } from '@/blocks/routes';
import { ArtTile } from '@/components/Art';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { optionsFrom } from '@/components/Chips';
import { ChoiceField } from '@/components/form/ChoiceField';
import { Garland } from '@/components/Garland';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Footnote, Section } from '@/components/Section';
import { deleteAllData } from '@/data/deletion';
import { setPreferences } from '@/data/edits';
import { useTimeFormat } from '@/data/preferences';
import { useProUnlocked } from '@/data/pro';
import { space } from '@/theme/metrics';

import { CurrencyField } from './CurrencyField';

const TIME_FORMATS = optionsFrom({ '24h': '24-hour', '12h': '12-hour' });

const KEEPING =
  Platform.OS === 'web'
    ? {
        title: 'Parties live in this browser only',
        subtitle: "They are not backed up. Clearing this site's data deletes them.",
      }
    : {
        title: 'Parties live on this phone only',
        subtitle: 'They are left out of backups. Deleting the app deletes them.',
      };

export function SettingsScreen(): ReactElement {
  const timeFormat = useTimeFormat();
  const proUnlocked = useProUnlocked();

  return (
    <Screen title="Settings" leading={<BackButton />}>
      <Card>
        <CurrencyField />
        <ChoiceField
          label="Time format"
          options={TIME_FORMATS}
          value={timeFormat}
          onChange={(chosen) => setPreferences({ timeFormat: chosen })}
        />
      </Card>
      <Card>
        <Row
          chevron
          picture={<ArtTile code="1f9d9" />}
          title="Bunting Pro"
          subtitle={proUnlocked ? 'Unlocked' : 'Four more themes, each in four styles'}
          onPress={() => router.navigate('/pro')}
        />
      </Card>
      <Section title="Privacy">
        <Card>
          <Row picture={<ArtTile code="1f512" />} {...KEEPING} />
          <Row
            picture={<ArtTile code="1f648" />}
            title="No account, adverts or tracking"
            subtitle="Nothing leaves this device unless you send, print or export it."
          />
        </Card>
        <Button
          kind="danger"
          icon="delete"
          label="Delete all data"
          onPress={async () => (await deleteAllData()) && goHome()}
        />
      </Section>
      <Section title="Credits">
        <Card>
          <Row title="Pictures" subtitle="Fluent Emoji by Microsoft, under the MIT licence" />
          <Row title="Colouring outlines" subtitle="OpenMoji, under CC BY-SA 4.0" />
          <Row title="Icons" subtitle="Tabler Icons, under the MIT licence" />
          <Row title="Type" subtitle="Fraunces and Figtree, under the SIL Open Font Licence" />
          <Row
            title="Ideas and prices"
            subtitle="The theme packs are model-written, and their prices are estimates. Always check labels and age warnings."
          />
        </Card>
      </Section>
      <View style={styles.signature}>
        <Garland flags={3} width={56} />
        <Footnote>Bunting {Constants.expoConfig?.version}</Footnote>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ signature: { alignItems: 'center', paddingTop: space.lg } });
