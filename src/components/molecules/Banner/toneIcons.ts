import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Tone } from '@/assets/theme/colors';

export const ICON_BY_TONE: Record<Tone, LucideIcon> = {
  accent: Info,
  danger: CircleAlert,
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
};
