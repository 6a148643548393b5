import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { useRow } from '@/hooks/rows/useRows';

type Props = { onPress: () => void; sosId: string };

export function SosRow({ onPress, sosId }: Props): ReactElement {
  const { t } = useTranslation();
  const sender = useRow('members', useRow('sos', sosId)?.member_id);
  return (
    <ListRow
      leading={<IconTile icon={Siren} tone="danger" />}
      onPress={onPress}
      title={t('sos.from', { name: sender?.full_name ?? t('common.formerMember') })}
    />
  );
}
