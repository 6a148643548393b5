import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UNSYNCED_SEQ } from '@domain/fields';
import { truncateLabel } from '@domain/text';
import { SECOND_MS } from '@domain/time';
import { AppText } from '@/components/atoms/AppText';
import { AttentionCard } from '@/components/molecules/AttentionCard';
import { useNameListFormatter } from '@/hooks/members/useNameListFormatter';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import type { RollCallSummary } from '@/hooks/rollCalls/useRollCalls';
import { useRow } from '@/hooks/rows/useRows';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useNow } from '@/hooks/time/useNow';

type Props = { rollCall: RollCallSummary };

const MAX_NAME_COUNT = 3;

export function RollCallCard({ rollCall }: Props): ReactElement {
  const { answers, missingMemberIds, okCount, operation_id, seq, started_at } = rollCall;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatAge } = useFormatters();
  const formatNames = useNameListFormatter();
  const nowMs = useNow(SECOND_MS);
  const operation = useRow('operations', operation_id);
  const isUnsent = seq === UNSYNCED_SEQ;
  const tone = isUnsent || okCount < answers.length ? 'danger' : 'success';
  const status = isUnsent
    ? t('common.unsent')
    : t('rollCalls.progress', { okCount, totalCount: answers.length });

  return (
    <AttentionCard
      icon={ListChecks}
      onPress={() => navigation.navigate('RollCall', { operationId: operation_id })}
      subtitle={[
        operation && truncateLabel(operation.title),
        formatAge(nowMs - Date.parse(started_at)),
      ]
        .filter(Boolean)
        .join(' · ')}
      title={`${t('rollCalls.title')}: ${status}`}
      tone={tone}
    >
      {missingMemberIds.length > 0 && (
        <AppText>
          {t('rollCalls.missingNames', { names: formatNames(missingMemberIds, MAX_NAME_COUNT) })}
        </AppText>
      )}
    </AttentionCard>
  );
}
