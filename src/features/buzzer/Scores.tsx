import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useDesk, usePlan } from '@/blocks/party/context';
import { Art } from '@/components/Art';
import { Button, ButtonRow, RoundButton } from '@/components/Button';
import { Card, CardLine, Panel } from '@/components/Card';
import { Footnote, Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { MAX_ROUNDS, type Scoreboard, type Team } from '@/domain/records/scoreboard';
import { addNumberedTeams, addRound, MAX_TEAMS, resetScores } from '@/domain/scoreboard/edit';
import { boardOf, leaderLine, leadersOf, mascotOf } from '@/domain/scoreboard/standings';
import { newId } from '@/native/newId';
import { space } from '@/theme/metrics';

import { TeamRow } from './TeamRow';
import { TeamSheet } from './TeamSheet';

function NoTeams(): ReactElement {
  const { edit, readOnly } = useDesk();
  return (
    <Panel>
      <Art code="1f3c6" size={72} style={styles.trophy} />
      <Text tone="soft" centred style={styles.invitation}>
        {readOnly
          ? 'No scores were kept at this party.'
          : 'Start with two teams, name them and count their points round by round.'}
      </Text>
      {!readOnly && (
        <Button
          label="Keep score"
          onPress={() => edit((plan) => addNumberedTeams(plan, [newId(), newId()]))}
        />
      )}
    </Panel>
  );
}

type BoardProps = { board: Scoreboard; onEdit: (sheet: { team?: Team }) => void };

function Board({ board, onEdit }: BoardProps): ReactElement {
  const { party } = usePlan();
  const { edit, readOnly } = useDesk();
  const [roundsBack, setRoundsBack] = useState(0);
  const round = Math.max(1, board.rounds - roundsBack);
  const isLatest = round === board.rounds;
  const leaders = leadersOf(board);
  const full = board.teams.length >= MAX_TEAMS;

  function reset(): void {
    if (edit(resetScores, { undo: 'Scores reset' })) setRoundsBack(0);
  }

  return (
    <>
      <Card>
        <CardLine style={styles.rounds}>
          <RoundButton
            icon="back"
            label="Previous round"
            disabled={round === 1}
            onPress={() => setRoundsBack(roundsBack + 1)}
          />
          <Text variant="title" centred aria-live="polite" style={styles.round}>
            {isLatest ? `Round ${round}` : `Round ${round} of ${board.rounds}`}
          </Text>
          <RoundButton
            icon="forward"
            label="Next round"
            disabled={isLatest && (readOnly || round === MAX_ROUNDS)}
            onPress={() => (isLatest ? edit(addRound) : setRoundsBack(roundsBack - 1))}
          />
        </CardLine>
        {board.teams.map((team) => (
          <TeamRow
            key={team.id}
            team={team}
            art={mascotOf(party, team)}
            round={round}
            leads={leaders.includes(team)}
            onEdit={onEdit}
          />
        ))}
        {/* Under the teams, so that a longer line never moves the button being tapped. */}
        <CardLine aria-live="polite" style={styles.leader}>
          <Text variant="label" tone={leaders.length > 0 ? 'accent' : 'soft'} centred>
            {leaderLine(board)}
          </Text>
        </CardLine>
      </Card>
      {!readOnly && (
        <>
          <ButtonRow>
            <Button
              kind="secondary"
              icon="add"
              label="Add team"
              disabled={full}
              onPress={() => onEdit({})}
            />
            <Button kind="secondary" icon="reset" label="Reset" onPress={reset} />
          </ButtonRow>
          {full && <Footnote>The board holds {MAX_TEAMS} teams. Delete one to make room.</Footnote>}
          {round === MAX_ROUNDS && (
            <Footnote>This is the last round. Reset to play again.</Footnote>
          )}
          <Footnote>Tap a team to rename or delete it.</Footnote>
        </>
      )}
    </>
  );
}

export function Scores(): ReactElement {
  const board = boardOf(usePlan());
  const [sheet, setSheet] = useState<{ team?: Team }>();

  return (
    <Section title="Scoreboard">
      {board.teams.length === 0 ? <NoTeams /> : <Board board={board} onEdit={setSheet} />}
      {sheet && <TeamSheet team={sheet.team} onClose={() => setSheet(undefined)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  trophy: { alignSelf: 'center' },
  invitation: { marginBottom: space.sm },
  rounds: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  round: { flex: 1 },
  leader: { paddingVertical: space.md },
});
