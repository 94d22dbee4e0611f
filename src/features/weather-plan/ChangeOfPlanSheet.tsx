import { type ReactElement, useState } from 'react';

import { MessageBubble, MessageButtons } from '@/blocks/messages/Message';
import { useDesk, usePlan } from '@/blocks/party/context';
import { Callout } from '@/components/Callout';
import { ChipBar, optionsFrom } from '@/components/Chips';
import { Sheet } from '@/components/Sheet';
import {
  changeOfPlanMessage,
  WEATHER_CALL_LABELS,
  type WeatherCall,
} from '@/domain/messages/changeOfPlan';

const PICTURES: Record<WeatherCall, string> = {
  move: '2614',
  wet: '1f326-fe0f',
  hot: '1f31e',
  postpone: '26c8-fe0f',
};

export function ChangeOfPlanSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { party } = usePlan();
  const { formats } = useDesk();
  const [call, setCall] = useState<WeatherCall>('move');
  const text = changeOfPlanMessage(party, call, formats.time);

  return (
    <Sheet
      title="Change of plan"
      onClose={onClose}
      footer={
        <>
          <ChipBar
            label="Your decision"
            options={optionsFrom(WEATHER_CALL_LABELS)}
            value={call}
            onChange={setCall}
          />
          <MessageButtons text={text} />
        </>
      }
    >
      <MessageBubble text={text} art={PICTURES[call]} />
      {call === 'move' && !party.backupVenue && (
        <Callout message="Add a backup venue to the plan, and this message will name it." />
      )}
    </Sheet>
  );
}
