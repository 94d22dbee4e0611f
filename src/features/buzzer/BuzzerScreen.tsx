import type { ReactElement } from 'react';

import { ToolFrame } from '@/blocks/party/ToolFrame';
import { useScreenAwake } from '@/native/keepAwake';

import { Pads } from './Pads';
import { Scores } from './Scores';

export function BuzzerScreen(): ReactElement {
  useScreenAwake();
  return (
    <ToolFrame tool="buzzer" subtitle="Sounds and scores for the games">
      <Pads />
      <Scores />
    </ToolFrame>
  );
}
