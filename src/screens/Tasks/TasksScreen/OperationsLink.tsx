import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { Card } from '@/components/atoms/Card';
import { CountBadge } from '@/components/atoms/CountBadge';
import { Icon } from '@/components/atoms/Icon';
import { ListRow } from '@/components/molecules/ListRow';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRows } from '@/hooks/rows/useRows';

export function OperationsLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openCount = useRows('operations').filter(({ status }) => status === 'open').length;
  return (
    <Card onPress={() => navigation.navigate('Operations')} style={styles.card}>
      <ListRow
        chevron
        leading={<Icon color="accent" icon={Siren} />}
        title={t('taskList.operations')}
        trailing={<CountBadge count={openCount} tone="accent" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
});
