import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getOverdueKind } from '@domain/paging';
import { truncateLabel } from '@domain/text';
import { SECOND_MS } from '@domain/time';
import { AttentionCard } from '@/components/molecules/AttentionCard';
import { ConfirmSheet } from '@/components/molecules/ConfirmSheet';
import type { OverdueGroup } from '@/hooks/engagements/useUnansweredOffers';
import { useIsDoubleTapWindow } from '@/hooks/gestures/useIsDoubleTapWindow';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useOperationUnitCount } from '@/hooks/operations/useOperationUnitCount';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useIsUnsent } from '@/hooks/outbox/useIsUnsent';
import { useRow } from '@/hooks/rows/useRows';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useNow } from '@/hooks/time/useNow';

import { getAttentionTone } from './attentionItem';
import { OverdueOfferDetails } from './OverdueOfferDetails';

type Props = { group: OverdueGroup };

export function OverdueOfferCard({ group: { offers, subject } }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatElapsedTime } = useFormatters();
  const [oldestOffer] = offers;
  const elapsedMs = useNow(SECOND_MS) - Date.parse(oldestOffer.offered_at);
  const name = useRow('members', oldestOffer.member_id)?.full_name ?? t('common.formerMember');
  const unitCount = useOperationUnitCount(subject.id);
  const isUnsent = useIsUnsent(oldestOffer.id);
  const isDoubleTapWindow = useIsDoubleTapWindow(oldestOffer.paged_again_at ?? '');
  const repeatOffers = useCommand('repeatOffers');
  const withdrawOffers = useCommand('withdrawOffers');
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSaving, startSaving] = useTransition();
  const { id, title } = subject;
  const isTask = oldestOffer.task_id !== null;
  const kind = getOverdueKind(offers);
  const textValues = {
    count: offers.length,
    name: truncateLabel(name),
    title: truncateLabel(title),
  };

  const submitCommand = (runCommand: typeof repeatOffers): void => {
    startSaving(async () => {
      await runCommand(offers, title);
      setIsConfirming(false);
    });
  };
  const pageAgainAction = {
    disabled: isSaving || isUnsent || isDoubleTapWindow,
    label: t('paging.pageAgain'),
    onPress: (): void => submitCommand(repeatOffers),
  };
  const reassignAction = {
    label: t('taskDetail.reassign'),
    onPress: (): void => navigation.navigate('ReassignTask', { taskId: id }),
  };
  const withdrawAction = {
    label: t('paging.withdraw.action'),
    onPress: (): void => setIsConfirming(true),
  };
  const addPeopleAction = {
    label: t('dispatch.addPeople'),
    onPress: (): void => navigation.navigate('AddRecipients', { operationId: id }),
  };
  const taskActions = [
    reassignAction,
    pageAgainAction,
    ...(offers.length > 1 ? [withdrawAction] : []),
  ];
  const operationActions = [
    ...(unitCount === 0 ? [addPeopleAction] : []),
    pageAgainAction,
    withdrawAction,
  ];
  const [primaryAction, ...secondaryActions] = isTask ? taskActions : operationActions;

  return (
    <AttentionCard
      icon={kind === 'undelivered_offer' ? BellOff : BellRing}
      onPress={() =>
        isTask
          ? navigation.navigate('Task', { taskId: id })
          : navigation.navigate('Operation', { operationId: id })
      }
      primaryAction={primaryAction}
      secondaryActions={secondaryActions}
      subtitle={`${t('paging.overdue', textValues)} · ${formatElapsedTime(elapsedMs)}`}
      title={t(`attention.kinds.${kind}`)}
      tone={getAttentionTone(kind)}
    >
      <OverdueOfferDetails isUnsent={isUnsent} offers={offers} />
      <ConfirmSheet
        confirmLabel={t('paging.withdraw.action')}
        loading={isSaving}
        message={t('paging.withdraw.message', textValues)}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => submitCommand(withdrawOffers)}
        title={t('paging.withdraw.title')}
        visible={isConfirming}
      />
    </AttentionCard>
  );
}
