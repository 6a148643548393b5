import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { ScreenParams } from '@/types/navigation';

/** Every tab's stack holds every detail screen, so `navigate` opens one inside the current tab. */
export function useAppNavigation(): NativeStackNavigationProp<ScreenParams> {
  return useNavigation<NativeStackNavigationProp<ScreenParams>>();
}
