import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAreaSpanMeters, MAX_AREA_SPAN_METERS, type AreaBounds } from '@domain/offlineAreas';
import { AppText } from '@/components/atoms/AppText';
import { BottomSheet } from '@/components/molecules/BottomSheet';
import { ConfirmSheet } from '@/components/molecules/ConfirmSheet';
import { TextField } from '@/components/molecules/TextField';
import { useAreaDownload } from '@/hooks/offlineMaps/useAreaDownload';
import type { ConfiguredOfflineMaps } from '@/hooks/offlineMaps/useOfflineMaps';
import { useFormatters } from '@/hooks/text/useFormatters';

type Props = {
  bounds: AreaBounds;
  defaultTitle: string;
  offlineMaps: ConfiguredOfflineMaps;
  onClose: () => void;
};

const MAX_TITLE_LENGTH = 80;

export function SaveAreaSheet({ bounds, defaultTitle, offlineMaps, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { isStarting, startDownload } = useAreaDownload(offlineMaps, onClose);
  const [title, setTitle] = useState('');
  const spanMeters = getAreaSpanMeters(bounds);
  const span = formatDistance(spanMeters);

  if (spanMeters > MAX_AREA_SPAN_METERS) {
    return (
      <BottomSheet onClose={onClose} title={t('offlineMaps.tooLargeTitle')} visible>
        <AppText color="mutedText">
          {t('offlineMaps.tooLarge', { limit: formatDistance(MAX_AREA_SPAN_METERS), span })}
        </AppText>
      </BottomSheet>
    );
  }
  return (
    <ConfirmSheet
      confirmLabel={t('offlineMaps.download')}
      confirmVariant="primary"
      loading={isStarting}
      message={t('offlineMaps.saveMessage', { span })}
      onClose={onClose}
      onConfirm={() => startDownload(title.trim() || defaultTitle, bounds)}
      title={t('offlineMaps.save')}
      visible
    >
      <TextField
        label={t('offlineMaps.nameLabel')}
        maxLength={MAX_TITLE_LENGTH}
        onChangeText={setTitle}
        placeholder={defaultTitle}
        value={title}
      />
    </ConfirmSheet>
  );
}
