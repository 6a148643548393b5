import { useWindowDimensions } from 'react-native';

import { WIDE_WINDOW_SIZE } from '@/assets/theme/metrics';

export function useIsWideWindow(): boolean {
  const { height, width } = useWindowDimensions();
  return width >= WIDE_WINDOW_SIZE.width && height >= WIDE_WINDOW_SIZE.height;
}
