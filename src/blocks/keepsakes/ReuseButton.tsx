import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';

export function ReuseButton({ partyId }: { partyId: string }): ReactElement {
  return (
    <Button
      label="Reuse as template"
      onPress={() => router.navigate({ pathname: '/party/new', params: { from: partyId } })}
    />
  );
}
