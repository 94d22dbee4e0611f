import { useWindowDimensions } from 'react-native';

/** Phones scale text by themselves. */
export const ownTextScale = 1;

export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
