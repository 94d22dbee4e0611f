import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '@/blocks/BackButton';
import { PackSample } from '@/blocks/ideas/PackSample';
import { goBack } from '@/blocks/routes';
import { Art } from '@/components/Art';
import { Button, ButtonRow } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Panel } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { Screen } from '@/components/Screen';
import { Footnote } from '@/components/Section';
import { TagButton } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useProUnlocked } from '@/data/pro';
import { type Theme, THEMES } from '@/domain/packs/catalogue';
import { billing } from '@/native/billing';
import type { Billing } from '@/native/billing.types';
import { Accent } from '@/theme/Accent';
import { useLargeText } from '@/theme/lettering';
import { space } from '@/theme/metrics';

import { usePurchase } from './usePurchase';

const PRO_THEMES = THEMES.filter((theme) => theme.isPro);

function ProTheme({ theme, onLook }: { theme: Theme; onLook: () => void }): ReactElement {
  return (
    <Accent theme={theme}>
      <Panel washed>
        <View style={styles.top}>
          <Text level={2} variant="title">
            {theme.name}
          </Text>
          <TagButton
            onWash
            icon="look"
            label="Look inside"
            name={`Look inside ${theme.name}`}
            onPress={onLook}
          />
        </View>
        <Grid columns={useLargeText() ? 2 : 4}>
          {theme.subStyles.map(({ id, name, art }) => (
            <View key={id} style={styles.style}>
              <Art code={art} size={44} />
              <Text variant="tag" centred>
                {name}
              </Text>
            </View>
          ))}
        </Grid>
      </Panel>
    </Accent>
  );
}

function Till({ shop }: { shop: Billing }): ReactElement {
  const { price, message, busy, buy, restore } = usePurchase(shop);
  return (
    <>
      <View role="status">
        {message && <Callout tone="caution" icon="info" message={message} />}
      </View>
      {price && (
        <Text tone="soft" centred>
          <Text variant="strong">{price}</Text> once, for every party
        </Text>
      )}
      <ButtonRow>
        <Button kind="secondary" label="Restore" disabled={busy} onPress={restore} />
        <Button label="Buy" disabled={busy} onPress={buy} />
      </ButtonRow>
    </>
  );
}

function Footer(): ReactElement {
  if (useProUnlocked()) {
    return (
      <>
        <Callout
          icon="chosen"
          message="Pro is unlocked. Thank you! Choose any of these themes when you set up a party."
        />
        <Button label="Done" onPress={() => goBack()} />
      </>
    );
  }
  return billing ? (
    <Till shop={billing} />
  ) : (
    <Callout
      icon="lock"
      message="This version of Bunting has no store, so the Pro themes stay locked. Pro is sold in the iPhone and Android apps."
    />
  );
}

export function ProScreen(): ReactElement {
  const [sampled, setSampled] = useState<string>();
  return (
    <Screen
      title="Bunting Pro"
      subtitle="Four more themes, each in four styles"
      leading={<BackButton />}
      footer={<Footer />}
    >
      {PRO_THEMES.map((theme) => (
        <ProTheme key={theme.id} theme={theme} onLook={() => setSampled(theme.id)} />
      ))}
      <Footnote>
        Each style has its own games, craft, food, cake, decorations and bag fillers. All the tools,
        and the other {THEMES.length - PRO_THEMES.length} themes, are free.
      </Footnote>
      {sampled && <PackSample themeId={sampled} onClose={() => setSampled(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -space.sm,
  },
  style: { alignItems: 'center', gap: space.xs },
});
