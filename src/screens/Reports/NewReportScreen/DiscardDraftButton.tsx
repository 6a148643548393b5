import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/atoms/IconButton';
import { ConfirmSheet } from '@/components/molecules/ConfirmSheet';
import { useSubmitOnce } from '@/hooks/dispatch/useSubmitOnce';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useCommand } from '@/hooks/outbox/useCommand';

export function DiscardDraftButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const discardDraft = useCommand('discardReportDraft');
  const [isConfirming, setIsConfirming] = useState(false);
  const { submitOnce } = useSubmitOnce(() => navigation.goBack());

  return (
    <>
      <IconButton
        icon={Trash}
        label={t('reports.draft.discard')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        confirmLabel={t('reports.draft.discard')}
        message={t('reports.draft.discardMessage')}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => void submitOnce(discardDraft)}
        title={t('reports.draft.discardTitle')}
        visible={isConfirming}
      />
    </>
  );
}
