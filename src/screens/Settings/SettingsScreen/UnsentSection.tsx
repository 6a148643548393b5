import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/atoms/Card';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useUnsentFixCount, useUnsentItems } from '@/hooks/outbox/useUnsentItems';

export function UnsentSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const itemCount = useUnsentItems().length;
  const fixCount = useUnsentFixCount();
  const counts = [
    itemCount > 0 && t('unsentItems.itemCount', { count: itemCount }),
    fixCount > 0 && t('unsentItems.fixCount', { count: fixCount }),
  ].filter(Boolean);
  const hasUnsentData = counts.length > 0;

  return (
    <Card>
      <ListRow
        leading={<IconTile icon={CloudUpload} tone={hasUnsentData ? 'warning' : 'accent'} />}
        onPress={() => navigation.navigate('UnsentItems')}
        subtitle={hasUnsentData ? counts.join(' · ') : t('unsentItems.empty')}
        title={t('unsentItems.title')}
      />
    </Card>
  );
}
