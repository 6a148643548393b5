import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InfoLine } from '@/components/atoms/InfoLine';
import { Banner } from '@/components/molecules/Banner';
import { useLayerDownload } from '@/hooks/layers/useLayerContents';

type Props = { layerId: string };

export function DownloadStatus({ layerId }: Props): ReactElement {
  const { t } = useTranslation();
  const { retryDownload, status } = useLayerDownload(layerId);
  const text = t(`layers.status.${status}`);
  if (status === 'cached') {
    return <InfoLine color="success" icon={CircleCheck} size="small" text={text} />;
  }
  if (status === 'loading') {
    return <InfoLine icon={Download} size="small" text={text} />;
  }
  return (
    <Banner
      action={{ label: t('common.retry'), onPress: retryDownload }}
      message={text}
      tone="warning"
    />
  );
}
