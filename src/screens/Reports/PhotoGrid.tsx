import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { IconButton } from '@/components/atoms/IconButton';
import { Touchable } from '@/components/atoms/Touchable';

import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

type Props = { onRemove?: (photoId: string) => void; photoIds: readonly string[] };

/** Thumbnails that open the full-screen viewer. */
export function PhotoGrid({ onRemove, photoIds }: Props): null | ReactElement {
  const { t } = useTranslation();
  const [viewedIndex, setViewedIndex] = useState<null | number>(null);

  if (photoIds.length === 0) {
    return null;
  }
  return (
    <View style={styles.grid}>
      {photoIds.map((photoId, index) => {
        const label = t('reports.photos.label', { number: index + 1, total: photoIds.length });
        return (
          <View key={photoId} style={styles.cell}>
            <Touchable aria-label={label} onPress={() => setViewedIndex(index)}>
              <PhotoImage
                label={label}
                photoId={photoId}
                size="thumbnail"
                style={styles.thumbnail}
              />
            </Touchable>
            {onRemove && (
              <IconButton
                icon={X}
                label={t('reports.photos.removeNumber', { number: index + 1 })}
                onPress={() => onRemove(photoId)}
                style={styles.removeButton}
                variant="surface"
              />
            )}
          </View>
        );
      })}
      {viewedIndex !== null && (
        <PhotoViewer
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
          photoIds={photoIds}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { padding: SPACING.xs, width: '33.33%' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  removeButton: { position: 'absolute', right: 0, top: 0 },
  thumbnail: { width: '100%' },
});
