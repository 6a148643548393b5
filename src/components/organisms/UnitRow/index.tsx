import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { truncateLabel } from '@domain/text';
import { ColorDot } from '@/components/atoms/ColorDot';
import { Pill } from '@/components/atoms/Pill';
import { ListRow } from '@/components/molecules/ListRow';
import { TaskStatusPill } from '@/components/molecules/TaskStatusPill';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useUnitDetails } from '@/hooks/units/useUnitDetails';

type Props = {
  /** A formatted distance and direction. */
  bearing?: string;
  memberId: string;
  onPress: () => void;
};

export function UnitRow({ bearing, memberId, onPress }: Props): null | ReactElement {
  const { t } = useTranslation();
  const { formatEta } = useFormatters();
  const details = useUnitDetails(memberId);
  if (details === undefined) {
    return null;
  }

  const { color, contactAge, fullName, lastFix, positionState, teamName, unit } = details;
  const eta = formatEta(unit);
  const contact =
    positionState !== 'live' &&
    contactAge &&
    contactAge !== lastFix?.age &&
    t('contact.inContact', { age: contactAge });
  const subtitleParts = [
    bearing,
    teamName && truncateLabel(teamName),
    eta && t('units.eta', { eta }),
    lastFix?.age,
    contact,
  ];
  const statePill =
    positionState === 'live' ? (
      unit.task_status && <TaskStatusPill status={unit.task_status} />
    ) : (
      <Pill label={t(`units.positionState.${positionState}`)} />
    );
  return (
    <ListRow
      leading={<ColorDot color={color} />}
      maxTitleLines={2}
      onPress={onPress}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      title={fullName}
      trailing={unit.contact_lost_at ? <Pill label={t('contact.lost')} tone="danger" /> : statePill}
    />
  );
}
