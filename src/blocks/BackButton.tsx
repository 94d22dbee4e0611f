import type { Href } from 'expo-router';
import type { ReactElement } from 'react';

import { RoundButton } from '@/components/Button';

import { goBack } from './routes';

export function BackButton({ parent }: { parent?: Href }): ReactElement {
  return <RoundButton icon="back" label="Back" onPress={() => goBack(parent)} />;
}
