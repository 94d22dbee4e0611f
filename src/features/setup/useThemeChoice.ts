import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import type { Form } from '@/components/form/useForm';
import type { Theme } from '@/domain/packs/catalogue';
import type { SetupDraft } from '@/domain/setup/draft';

/** Gives what a theme's tile does. A locked one opens Pro, and is chosen if the parent unlocks it. */
export function useThemeChoice(
  chosenId: string,
  isLocked: (theme: Theme) => boolean,
  set: Form<SetupDraft>['set'],
): (theme: Theme) => void {
  const wanted = useRef<Theme>(undefined);

  const choose = useCallback(
    (theme: Theme) => {
      wanted.current = isLocked(theme) ? theme : undefined;
      if (wanted.current) router.navigate('/pro');
      else if (theme.id !== chosenId)
        set({ themeId: theme.id, subStyleId: theme.subStyles[0]?.id });
    },
    [chosenId, isLocked, set],
  );

  useFocusEffect(
    useCallback(() => {
      if (wanted.current && !isLocked(wanted.current)) choose(wanted.current);
    }, [choose, isLocked]),
  );

  return choose;
}
