import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/molecules/EmptyState';

export function AdminOnlyState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState hint={t('members.adminOnlyHint')} icon={Lock} title={t('members.adminOnly')} />
  );
}
