import { useWindowDimensions } from 'react-native';

import { WIDE_WINDOW_WIDTH } from '@/assets/theme/metrics';

export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
}
