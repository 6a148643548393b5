import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const APPEARANCE_BY_CHECK_STATUS = {
  failed: { icon: TriangleAlert, tone: 'warning' },
  passed: { icon: CircleCheck, tone: 'success' },
  unknown: { icon: CircleDashed, tone: 'neutral' },
} as const;
