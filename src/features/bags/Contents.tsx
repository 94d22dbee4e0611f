import type { ReactElement } from 'react';

import { useDesk, usePack } from '@/blocks/party/context';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CountField } from '@/components/form/StepperField';
import { useGradually } from '@/components/gradually';
import { bagCount } from '@/domain/bags/cost';
import { isSettled } from '@/domain/bags/plan';
import { contentWarnings } from '@/domain/ideas/describe';
import { LIMITS } from '@/domain/limits';
import { patchParty, type Plan } from '@/domain/plan';
import type { BagItem } from '@/domain/records/bagItem';

import { ItemRow } from './ItemRow';

type Props = { plan: Plan; onEdit: (item: BagItem) => void; onSuggest: () => void };

export function Contents({ plan, onEdit, onSuggest }: Props): ReactElement {
  const pack = usePack();
  const { edit, remove, readOnly } = useDesk();
  const drawn = useGradually(plan.bagItems.length, 8);

  return (
    <>
      <Card>
        {plan.bagItems.slice(0, drawn).map((item) => (
          <ItemRow
            key={item.id}
            item={item}
            bags={bagCount(plan.party)}
            warnings={contentWarnings(plan, item)}
            onPress={readOnly ? undefined : () => onEdit(item)}
            onDelete={() => remove('bagItems', item.id, item.name)}
          />
        ))}
      </Card>
      {!readOnly && (
        <Card>
          <CountField
            label="Spare bags"
            hint="For siblings who turn up"
            min={0}
            max={LIMITS.spareBags}
            value={plan.party.spareBags}
            onChange={(spareBags) => edit((current) => patchParty(current, { spareBags }))}
          />
        </Card>
      )}
      {!readOnly && isSettled(plan, pack) && (
        <Button
          compact
          kind="quiet"
          icon="reset"
          label="Back to the suggested bag"
          onPress={onSuggest}
        />
      )}
    </>
  );
}
