import type { ReactElement } from 'react';

import { Empty } from '@/components/Empty';
import { Screen } from '@/components/Screen';

import { goHome } from './routes';

export function NotFound(): ReactElement {
  return (
    <Screen compact title="Not found">
      <Empty
        art="1f9ed"
        title="There is no party here"
        message="The link may be wrong, or the party may have been deleted."
        action={{ label: 'Go Home', onPress: goHome }}
      />
    </Screen>
  );
}
