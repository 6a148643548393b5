import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import type { AlertLevel } from '@domain/alerts';
import type { Tone } from '@/assets/theme/colors';
import { IconTile } from '@/components/atoms/IconTile';

type Props = { level: AlertLevel; size?: 'large' | 'regular' };

export const APPEARANCE_BY_ALERT_LEVEL: Record<AlertLevel, { icon: LucideIcon; tone: Tone }> = {
  critical: { icon: OctagonAlert, tone: 'danger' },
  info: { icon: Info, tone: 'accent' },
  warning: { icon: TriangleAlert, tone: 'warning' },
};

export function AlertLevelIcon({ level, size }: Props): ReactElement {
  return <IconTile {...APPEARANCE_BY_ALERT_LEVEL[level]} size={size} />;
}
