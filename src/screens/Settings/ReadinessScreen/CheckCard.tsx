import type { LucideIcon } from 'lucide-react-native';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { IconTile } from '@/components/atoms/IconTile';
import { Pill } from '@/components/atoms/Pill';
import { ListRow } from '@/components/molecules/ListRow';
import type { CheckName, ReadinessCheck } from '@/hooks/readiness/readinessChecks';
import { useRemedy } from '@/hooks/readiness/useRemedy';

import { APPEARANCE_BY_CHECK_STATUS } from '../readinessAppearance';

type Props = { check: ReadinessCheck };

const ICON_BY_CHECK: Record<CheckName, LucideIcon> = {
  backgroundLocation: Route,
  battery: BatteryCharging,
  clock: Clock,
  connection: Wifi,
  location: MapPin,
  notifications: Bell,
  preciseLocation: Crosshair,
};

export function CheckCard({ check: { name, status } }: Props): ReactElement {
  const { t } = useTranslation();
  const { action, instruction } = useRemedy(name);
  const { icon, tone } = APPEARANCE_BY_CHECK_STATUS[status];
  const title = t(`readiness.checks.${name}.title`);
  const hasFailed = status === 'failed';

  return (
    <Card aria-label={title} tone={hasFailed ? tone : undefined}>
      <ListRow
        leading={<IconTile icon={ICON_BY_CHECK[name]} tone={tone} />}
        title={title}
        trailing={<Pill icon={icon} label={t(`readiness.status.${status}`)} tone={tone} />}
      />
      {hasFailed && (
        <AppText color="mutedText">{t(`readiness.checks.${name}.consequence`)}</AppText>
      )}
      {hasFailed && instruction ? <AppText>{instruction}</AppText> : null}
      {hasFailed && action && <Button {...action} aria-label={`${action.label}: ${title}`} />}
    </Card>
  );
}
