import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/atoms/Icon';
import { ListRow } from '@/components/molecules/ListRow';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRow } from '@/hooks/rows/useRows';

type Props = { alertId: string; subtitle?: string };

/** Opens the list of who has and has not confirmed an alert. */
export function AlertTallyLink({ alertId, subtitle }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tally = useRow('alert_tallies', alertId);

  return (
    <ListRow
      leading={<Icon color="accent" icon={CheckCheck} />}
      onPress={() => navigation.navigate('AlertReceipts', { alertId })}
      subtitle={subtitle}
      title={tally ? t('alerts.receipts.progress', { ...tally }) : t('alerts.receipts.title')}
    />
  );
}
