import type { ReactElement } from 'react';

import { useDesk, usePlan } from '@/blocks/party/context';
import { Art } from '@/components/Art';
import { Grid } from '@/components/Grid';
import { Section } from '@/components/Section';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { partyFigures } from '@/domain/keepsakes/reflection';
import { toolArt } from '@/domain/tools/tools';
import { useLargeText } from '@/theme/lettering';
import { corner, space } from '@/theme/metrics';
import { paintedStyles } from '@/theme/paintedStyles';

/** The longest figure that fits half of a small phone at full size. */
const SHORT_FIGURE = 8;

export function Figures(): ReactElement {
  const styles = useStyles();
  const plan = usePlan();
  const { open, formats } = useDesk();

  return (
    <Section title="The party in figures">
      <Grid columns={useLargeText() ? 1 : 2}>
        {partyFigures(plan, formats).map(({ tool, value, words }) => (
          <Tap key={tool} onPress={() => open(tool)} style={styles.tile}>
            <Art code={toolArt(tool, plan.party)} size={32} />
            <Text variant={value.length > SHORT_FIGURE ? 'heading' : 'title'}>{value}</Text>
            <Text variant="small" tone="soft">
              {words}
            </Text>
          </Tap>
        ))}
      </Grid>
    </Section>
  );
}

const useStyles = paintedStyles((colours) => ({
  tile: {
    flexGrow: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corner.tile,
    backgroundColor: colours.card,
  },
}));
