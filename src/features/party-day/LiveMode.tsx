import { type ReactElement, useState } from 'react';

import { IdeaSheet } from '@/blocks/ideas/IdeaSheet';
import { useDesk, usePlan } from '@/blocks/party/context';
import { ArtTile } from '@/components/Art';
import { RoundButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useRoom } from '@/components/useRoom';
import type { Idea } from '@/domain/ideas/idea';
import { lengthLabel, wallClock } from '@/domain/partyDay/describe';
import { timetableOf } from '@/domain/partyDay/timetable';
import { dotted } from '@/domain/words';
import { useFromClock } from '@/native/clock';
import { useScreenAwake } from '@/native/keepAwake';

import { PaceButtons, Shortcuts, StartButton } from './controls';
import { CurrentStep } from './CurrentStep';
import { Finished, Waiting } from './interludes';
import { RegisterSheet } from './RegisterSheet';
import { TimetableSheet } from './TimetableSheet';
import { useExit } from './useExit';
import { usePlace } from './usePlace';

const ROOM_FOR_TITLE = 340;
const ROOM_FOR_CLOCK = 260;

function TimeOfDay(): ReactElement {
  const { formats } = useDesk();
  const time = useFromClock((now) => wallClock(now, formats.time));
  return (
    <Text variant="heading" tabular>
      {time}
    </Text>
  );
}

export function LiveMode(): ReactElement {
  const plan = usePlan();
  const { formats } = useDesk();
  const room = useRoom();
  const exit = useExit(plan.party.id);
  const timetable = timetableOf(plan);
  const { index, running } = usePlace(timetable);
  const [sheet, setSheet] = useState<'register' | 'timetable'>();
  // Held here, so that rules being read aloud stay open when the clock moves on.
  const [rules, setRules] = useState<Idea>();
  useScreenAwake();

  const due = timetable[index];
  const next = running ? timetable[index + 1] : due;
  const [title, shortTitle] = running
    ? [`Step ${index + 1} of ${timetable.length}`, `${index + 1} of ${timetable.length}`]
    : ['Party day', 'Today'];

  return (
    <Screen
      compact
      title={room >= ROOM_FOR_TITLE ? title : shortTitle}
      leading={<RoundButton icon="close" label="Close" onPress={exit.close} />}
      actions={room >= ROOM_FOR_CLOCK && <TimeOfDay />}
      footer={<Shortcuts guests={plan.guests} onRegister={() => setSheet('register')} />}
    >
      {!due && <Finished onReflect={exit.reflect} />}
      {due && !running && <Waiting next={due} />}
      {due && running && <CurrentStep key={due.step.id} live={due} onRules={setRules} />}
      {next && (
        <Card>
          <Row
            picture={<ArtTile code={next.step.art} />}
            title={next.step.title}
            subtitle={dotted(`Next, at ${wallClock(next.from, formats.time)}`, lengthLabel(next))}
            chevron
            onPress={() => setSheet('timetable')}
          />
        </Card>
      )}
      {running && <PaceButtons timetable={timetable} index={index} />}
      {!running && index === 0 && <StartButton />}

      {sheet === 'register' && <RegisterSheet onClose={() => setSheet(undefined)} />}
      {sheet === 'timetable' && (
        <TimetableSheet
          steps={timetable.slice(index)}
          running={running}
          onClose={() => setSheet(undefined)}
        />
      )}
      {rules && <IdeaSheet idea={rules} onClose={() => setRules(undefined)} />}
    </Screen>
  );
}
