import type { ReactElement } from 'react';

import { Tag, Tags } from '@/components/Tag';
import { dietaryFlag } from '@/domain/dietary/guest';
import type { Guest } from '@/domain/records/guest';

/** What an item means for the guests' diets and the youngest child, under its name in a list. */
export function Warnings({ warnings }: { warnings: readonly string[] }): ReactElement | null {
  if (warnings.length === 0) return null;
  return (
    <Tags>
      {warnings.map((warning) => (
        <Tag key={warning} tone="caution" icon="warning" label={warning} />
      ))}
    </Tags>
  );
}

/** The badge beside the name of a guest with a dietary need. */
export function DietaryFlag({
  guest,
}: {
  guest: Pick<Guest, 'dietary' | 'needs'>;
}): ReactElement | null {
  const flag = dietaryFlag(guest);
  return flag ? <Tag tone="caution" icon="warning" label={flag} /> : null;
}
