import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/atoms/Card';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { useCurrentMember } from '@/hooks/session/useCurrentMember';

type Props = { fixCount: number };

export function QueuedFixesCard({ fixCount }: Props): ReactElement {
  const { t } = useTranslation();
  const isSharingEnabled = useCurrentMember()?.sharing_enabled;
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={MapPin} />}
        subtitle={t(isSharingEnabled ? 'unsentItems.fixesWaiting' : 'unsentItems.fixesPaused')}
        title={t('unsentItems.fixCount', { count: fixCount })}
      />
    </Card>
  );
}
