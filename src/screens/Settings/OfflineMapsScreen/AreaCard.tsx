import MapIcon from 'lucide-react-native/icons/map';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { IconButton } from '@/components/atoms/IconButton';
import { IconTile } from '@/components/atoms/IconTile';
import { ProgressMeter } from '@/components/atoms/ProgressMeter';
import { ListRow } from '@/components/molecules/ListRow';
import { useFormatters } from '@/hooks/text/useFormatters';
import type { OfflineArea } from '@/platform/offlineMaps';

type Props = { area: OfflineArea; onDelete: () => void; onResume: () => void };

const BYTES_PER_MEGABYTE = 1_000_000;
const TONE_BY_STATUS = {
  complete: 'success',
  downloading: 'accent',
  incomplete: 'warning',
} as const;

export function AreaCard({ area, onDelete, onResume }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { status, title } = area;
  const tone = TONE_BY_STATUS[status];
  const percent = Math.floor(area.progress * 100);
  const statusText = t(`offlineMaps.status.${status}`, {
    megabytes: Math.ceil(area.sizeBytes / BYTES_PER_MEGABYTE),
    percent,
    time: formatDateTime(area.savedAt),
  });

  return (
    <Card aria-label={title}>
      <ListRow
        leading={<IconTile icon={MapIcon} tone={tone} />}
        subtitle={statusText}
        title={title}
        trailing={
          <IconButton icon={Trash} label={`${t('common.delete')}: ${title}`} onPress={onDelete} />
        }
      />
      {status !== 'complete' && (
        <ProgressMeter label={statusText} max={100} tone={tone} value={percent} />
      )}
      {status === 'incomplete' && (
        <>
          <AppText color="mutedText">{t('offlineMaps.incompleteHint')}</AppText>
          <Button label={t('common.retry')} onPress={onResume} variant="secondary" />
        </>
      )}
    </Card>
  );
}
