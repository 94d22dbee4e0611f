import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { NotFound } from '@/blocks/NotFound';
import { openTool } from '@/blocks/routes';
import { useStoredWhileVisible } from '@/blocks/whileVisible';
import { ReadOnlyContext } from '@/components/readOnly';
import { editPlan } from '@/data/edits';
import { deviceLocale, useTimeFormat } from '@/data/preferences';
import { formatsFor } from '@/domain/formats';
import { themeOf } from '@/domain/packs/catalogue';
import { deleteRecord, type Plan } from '@/domain/plan';
import { Accent } from '@/theme/Accent';

import { type Desk, DeskContext, PlanContext } from './context';

function OpenParty({ plan, children }: { plan: Plan; children: ReactNode }): ReactElement {
  const { id, currency, status } = plan.party;
  const timeFormat = useTimeFormat();
  const desk = useMemo(
    (): Desk => ({
      edit: (change, options) => editPlan(id, change, options),
      remove: (list, recordId, name) =>
        editPlan(id, (current) => deleteRecord(current, list, recordId), {
          undo: `${name} deleted`,
        }),
      open: (tool) => openTool(id, tool),
      formats: formatsFor({ currency, locale: deviceLocale }, timeFormat),
      readOnly: status === 'archived',
    }),
    [id, currency, status, timeFormat],
  );

  return (
    <Accent theme={themeOf(plan.party)}>
      <ReadOnlyContext value={desk.readOnly}>
        <DeskContext value={desk}>
          <PlanContext value={plan}>{children}</PlanContext>
        </DeskContext>
      </ReadOnlyContext>
    </Accent>
  );
}

/** Wraps every screen of a party: finds it, applies its colours and says when it is read-only. */
export function PartyScope({ children }: { children: ReactNode }): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const plan = useStoredWhileVisible((state) => state.plans.get(id));
  return plan ? (
    <OpenParty key={id} plan={plan}>
      {children}
    </OpenParty>
  ) : (
    <NotFound />
  );
}
