import type { ReactElement } from 'react';

import { BackButton } from '@/blocks/BackButton';
import { hubRoute, isInDock } from '@/blocks/routes';
import { type Action, RoundButton } from '@/components/Button';
import { Screen, type ScreenProps } from '@/components/Screen';
import { type ToolId, TOOLS } from '@/domain/tools/tools';
import { dotted } from '@/domain/words';

import { useDesk, usePlan } from './context';
import { Dock } from './Dock';

export type ToolFrameProps = Omit<ScreenProps, 'title' | 'leading' | 'dock'> & {
  tool: ToolId;
  /** The round + button. An archived party does not show it. */
  add?: Action;
};

/** A tool's screen: its name, the way back, and the dock if it is part of the core job. */
export function ToolFrame({
  tool,
  add,
  actions,
  subtitle,
  ...screen
}: ToolFrameProps): ReactElement {
  const partyId = usePlan().party.id;
  const { readOnly } = useDesk();

  return (
    <Screen
      {...screen}
      title={TOOLS[tool].name}
      subtitle={dotted(subtitle, readOnly && 'Archived')}
      leading={<BackButton parent={hubRoute(partyId)} />}
      actions={
        <>
          {actions}
          {add && !readOnly && <RoundButton {...add} icon="add" kind="primary" />}
        </>
      }
      dock={isInDock(tool) && <Dock partyId={partyId} current={tool} />}
    />
  );
}
