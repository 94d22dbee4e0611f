import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { Modal } from 'react-native';

import { onBackKey } from '@/native/backKey';

type Props = { label: string; onDismiss: () => void; children: ReactNode };

/** Lies over the whole app while it is rendered. Escape and Back ask it to go. */
export function Layer({ label, onDismiss, children }: Props): ReactElement {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => onBackKey(() => dismiss()), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
