import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/atoms/Card';
import { Icon } from '@/components/atoms/Icon';
import { ListRow } from '@/components/molecules/ListRow';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useHasRole } from '@/hooks/session/useCurrentMember';

type Props = { operationId: string };

export function RecordLink({ operationId }: Props): null | ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDispatcher = useHasRole('dispatcher');
  if (!isDispatcher) {
    return null;
  }
  return (
    <Card onPress={() => navigation.navigate('Record', { operationId })}>
      <ListRow
        chevron
        leading={<Icon color="accent" icon={ScrollText} />}
        title={t('record.title')}
      />
    </Card>
  );
}
