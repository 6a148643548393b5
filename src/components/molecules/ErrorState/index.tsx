import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/molecules/EmptyState';

type Props = {
  message: string;
  onRetry?: () => void;
  /** Defaults to "Could not load". */
  title?: string;
};

export function ErrorState({ message, onRetry, title }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      action={onRetry && { icon: RefreshCw, label: t('common.retry'), onPress: onRetry }}
      hint={message}
      icon={TriangleAlert}
      title={title ?? t('common.loadFailed')}
      tone="danger"
    />
  );
}
