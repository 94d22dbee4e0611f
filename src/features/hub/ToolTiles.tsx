import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDesk, usePack, usePlan } from '@/blocks/party/context';
import { Art } from '@/components/Art';
import { Grid } from '@/components/Grid';
import { Section } from '@/components/Section';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import type { Day } from '@/domain/calendar';
import { toolArt, type ToolGroup, type ToolId, TOOLS, toolsOffered } from '@/domain/tools/tools';
import { useLargeText } from '@/theme/lettering';
import { corner, space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

type TileProps = { id: ToolId; art: string; status: string; wide: boolean };

function ToolTile({ id, art, status, wide }: TileProps): ReactElement {
  const styles = useStyles();
  const { open } = useDesk();
  return (
    <Tap onPress={() => open(id)} style={[styles.tile, wide && styles.wide]}>
      <Art code={art} size={36} />
      <View style={styles.words}>
        <Text variant="label">{TOOLS[id].name}</Text>
        <Text variant="small" tone="soft">
          {status}
        </Text>
      </View>
    </Tap>
  );
}

type Props = { group: ToolGroup; today: Day; onTheDay: boolean };

/** One group of the Hub's grid, in as many columns as leave no hole. */
export function ToolTiles({ group, today, onTheDay }: Props): ReactElement {
  const plan = usePlan();
  const context = { pack: usePack(), today, onTheDay, formats: useDesk().formats };
  const large = useLargeText();
  const ids = toolsOffered(plan.party).filter((id) => TOOLS[id].group === group);
  const columns = ids.length % 3 === 0 ? 3 : 2;

  return (
    <Section title={group}>
      <Grid columns={large ? 1 : columns}>
        {ids.map((id) => (
          <ToolTile
            key={id}
            id={id}
            art={toolArt(id, plan.party)}
            status={TOOLS[id].status(plan, context)}
            wide={large}
          />
        ))}
      </Grid>
    </Section>
  );
}

const useStyles = paintedStyles((colours) => ({
  tile: {
    flexGrow: 1,
    gap: space.xs,
    padding: space.md,
    paddingRight: space.xs,
    borderRadius: corner.tile,
    backgroundColor: colours.card,
  },
  wide: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flexShrink: 1 },
}));
