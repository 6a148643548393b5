import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { HazardEntry } from '@domain/hazards';
import { truncateLabel } from '@domain/text';
import { SECOND_MS } from '@domain/time';
import { AttentionCard } from '@/components/molecules/AttentionCard';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useRow } from '@/hooks/rows/useRows';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useNow } from '@/hooks/time/useNow';

type Props = { entry: HazardEntry };

export function HazardEntryCard({ entry }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatClockTime } = useFormatters();
  const acknowledgeHazardEntry = useCommand('acknowledgeHazardEntry');
  const name = useRow('members', entry.member_id)?.full_name ?? t('common.formerMember');
  const label = useRow('features', entry.feature_id)?.label ?? t('mapTools.types.hazard_zone');
  const age = formatAge(useNow(SECOND_MS) - Date.parse(entry.entered_at));
  const time = formatClockTime(entry.entered_at);

  return (
    <AttentionCard
      icon={TriangleAlert}
      primaryAction={{
        label: t('hazards.acknowledge'),
        onPress: () => void acknowledgeHazardEntry(entry),
      }}
      subtitle={`${t('hazards.entry.body', { label: truncateLabel(label), time })} · ${age}`}
      title={t('hazards.entry.title', { name: truncateLabel(name) })}
      tone="danger"
    />
  );
}
