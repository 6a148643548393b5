import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_PHOTOS_PER_REPORT } from '@domain/reports';
import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { FieldError } from '@/components/atoms/FieldError';
import { ConfirmSheet } from '@/components/molecules/ConfirmSheet';
import type { PhotoPicker } from '@/hooks/reports/usePhotoPicker';
import { useReportDraft } from '@/hooks/reports/useReportDraft';

import { PhotoGrid } from '../PhotoGrid';

type Props = { picker: PhotoPicker };

const ICON_BY_ORIGIN = { camera: Camera, library: Images };

export function PhotosField({ picker }: Props): ReactElement {
  const { t } = useTranslation();
  const { photoIds, updateDraft } = useReportDraft();
  const [photoIdToRemove, setPhotoIdToRemove] = useState<null | string>(null);

  function removePhoto(): void {
    void updateDraft({ photoIds: photoIds.filter((id) => id !== photoIdToRemove) });
    setPhotoIdToRemove(null);
  }

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText color="mutedText" variant="label">
          {t('reports.photos.title')}
        </AppText>
        <AppText
          color="mutedText"
          variant="caption"
        >{`${photoIds.length} / ${MAX_PHOTOS_PER_REPORT}`}</AppText>
      </View>
      <PhotoGrid onRemove={setPhotoIdToRemove} photoIds={photoIds} />
      {photoIds.length < MAX_PHOTOS_PER_REPORT && (
        <View style={styles.actions}>
          {picker.origins.map((origin) => (
            <Button
              icon={ICON_BY_ORIGIN[origin]}
              key={origin}
              label={t(`reports.photos.add.${origin}`)}
              loading={picker.pendingOrigin === origin}
              onPress={() => void picker.addPhotos(origin)}
              style={styles.action}
              variant="secondary"
            />
          ))}
        </View>
      )}
      <FieldError message={picker.errorMessage} />
      <ConfirmSheet
        confirmLabel={t('reports.photos.remove')}
        message={t('reports.photos.removeMessage')}
        onClose={() => setPhotoIdToRemove(null)}
        onConfirm={removePhoto}
        title={t('reports.photos.removeTitle')}
        visible={photoIdToRemove !== null}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  field: { gap: SPACING.sm },
  labelRow: { alignItems: 'flex-end', flexDirection: 'row', justifyContent: 'space-between' },
});
