import { useWindowDimensions } from 'react-native';

import { size } from '@/theme/metrics';
import { useTextScale } from '@/theme/textScale';

/** The screen's width in points of normal-sized text: 390 on a usual phone, 195 at double size. */
export function useRoom(): number {
  return Math.min(useWindowDimensions().width, size.column) / useTextScale();
}
