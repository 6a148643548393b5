import type { LucideIcon } from 'lucide-react-native';
import Biohazard from 'lucide-react-native/icons/biohazard';
import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';

import type { IncidentType } from '@domain/incidents';
import type { Tone } from '@/assets/theme/colors';
import { IconTile } from '@/components/atoms/IconTile';

type Props = {
  type: IncidentType;
};

export const APPEARANCE_BY_INCIDENT_TYPE: Record<IncidentType, { icon: LucideIcon; tone: Tone }> = {
  fire: { icon: Flame, tone: 'danger' },
  hazmat: { icon: Biohazard, tone: 'warning' },
  medical: { icon: HeartPulse, tone: 'success' },
  other: { icon: Siren, tone: 'neutral' },
  rescue: { icon: LifeBuoy, tone: 'accent' },
};

export function IncidentIcon({ type }: Props): ReactElement {
  return <IconTile {...APPEARANCE_BY_INCIDENT_TYPE[type]} />;
}
