import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listParticipantIds } from '@domain/rollCalls';
import { Banner } from '@/components/molecules/Banner';
import { useNameListFormatter } from '@/hooks/members/useNameListFormatter';
import { useOperationEngagements } from '@/hooks/operations/useOperationRows';
import { useRollCalls } from '@/hooks/rollCalls/useRollCalls';
import { useRows } from '@/hooks/rows/useRows';

type Props = { operationId: string };

/** Names who has an open SOS or has not answered the roll call. */
export function CloseWarnings({ operationId }: Props): ReactElement {
  const { t } = useTranslation();
  const formatNames = useNameListFormatter();
  const missingIds = useRollCalls().flatMap(({ isOpen, missingMemberIds, operation_id }) =>
    isOpen && operation_id === operationId ? missingMemberIds : [],
  );
  const participantIds = new Set(listParticipantIds(useOperationEngagements(operationId)));
  const senderIds = useRows('sos')
    .filter(
      ({ cleared_at, member_id, operation_ids }) =>
        cleared_at === null &&
        (operation_ids.includes(operationId) || participantIds.has(member_id)),
    )
    .map(({ member_id }) => member_id);

  return (
    <>
      {senderIds.length > 0 && (
        <Banner
          message={t('rollCalls.closeWarning.sos', { names: formatNames([...new Set(senderIds)]) })}
          shape="rounded"
          tone="danger"
        />
      )}
      {missingIds.length > 0 && (
        <Banner
          message={t('rollCalls.closeWarning.missing', { names: formatNames(missingIds) })}
          shape="rounded"
          tone="warning"
        />
      )}
    </>
  );
}
