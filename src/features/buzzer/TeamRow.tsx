import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDesk } from '@/blocks/party/context';
import { Art, ArtTile } from '@/components/Art';
import { RoundButton } from '@/components/Button';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useRoom } from '@/components/useRoom';
import type { Team } from '@/domain/records/scoreboard';
import { addPoints } from '@/domain/scoreboard/edit';
import { pointsIn, pointsOf } from '@/domain/scoreboard/standings';
import { size, space } from '@/theme/metrics';

type Props = {
  team: Team;
  art: string;
  round: number;
  leads: boolean;
  onEdit: (sheet: { team: Team }) => void;
};

export function TeamRow({ team, art, round, leads, onEdit }: Props): ReactElement {
  const { edit, readOnly } = useDesk();
  const roomy = useRoom() >= 360;
  const total = pointsOf(team);
  const score = (points: number): boolean =>
    edit((plan) => addPoints(plan, team.id, round, points));

  return (
    <Row
      picture={roomy && <ArtTile code={art} />}
      title={team.name}
      subtitle={`${pointsIn(team, round)} this round`}
      onPress={readOnly ? undefined : () => onEdit({ team })}
      trailing={
        <View style={styles.score}>
          {!readOnly && (
            <RoundButton
              icon="minus"
              label={`Take a point from ${team.name}`}
              disabled={total === 0}
              onPress={() => score(-1)}
            />
          )}
          <View>
            {leads && <Art code="1f451" size={18} style={styles.crown} />}
            <Text
              variant="figure"
              tone={leads ? 'accent' : 'ink'}
              tabular
              centred
              style={styles.total}
            >
              {total}
            </Text>
          </View>
          {!readOnly && (
            <RoundButton
              icon="add"
              kind="primary"
              label={`Add a point to ${team.name}`}
              onPress={() => score(1)}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  score: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm },
  crown: { position: 'absolute', top: -14, alignSelf: 'center' },
  total: { minWidth: size.touch, paddingHorizontal: space.xs },
});
