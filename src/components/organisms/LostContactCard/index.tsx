import Clock from 'lucide-react-native/icons/clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { truncateLabel } from '@domain/text';
import { getUnitPosition } from '@domain/unitPositions';
import { InfoLine } from '@/components/atoms/InfoLine';
import { AttentionCard } from '@/components/molecules/AttentionCard';
import { UnitContactLines } from '@/components/organisms/UnitContactLines';
import { useShowUnitOnMap } from '@/hooks/map/useShowUnitOnMap';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useUnitDetails } from '@/hooks/units/useUnitDetails';

type Props = { memberId: string };

export function LostContactCard({ memberId }: Props): null | ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatters();
  const navigation = useAppNavigation();
  const showUnitOnMap = useShowUnitOnMap();
  const details = useUnitDetails(memberId);
  if (details === undefined) {
    return null;
  }

  const { fullName, lastFix, teamName, unit } = details;
  const position = getUnitPosition(unit);
  const taskId = unit.task_id;
  return (
    <AttentionCard
      icon={WifiOff}
      primaryAction={
        showUnitOnMap && position
          ? { label: t('desk.showOnMap'), onPress: () => showUnitOnMap(memberId) }
          : undefined
      }
      secondaryActions={
        taskId
          ? [{ label: t('units.openTask'), onPress: () => navigation.navigate('Task', { taskId }) }]
          : []
      }
      subtitle={[teamName ?? t('units.noTeam'), unit.task_title ?? t('units.noTask')]
        .map(truncateLabel)
        .join(' · ')}
      title={t('contact.lostTitle', { name: truncateLabel(fullName) })}
      tone="danger"
    >
      {position && <InfoLine icon={LocateFixed} text={formatCoordinates(position)} />}
      {lastFix && <InfoLine icon={Clock} text={t('units.lastFix', lastFix)} />}
      <UnitContactLines memberId={memberId} />
    </AttentionCard>
  );
}
