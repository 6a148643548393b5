import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumableZoom, type SwipeDirection } from 'react-native-zoom-toolkit';

import { MAIN_ACTION_HEIGHT, SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { IconButton } from '@/components/atoms/IconButton';
import { useAppearance } from '@/hooks/theme/useAppearance';

import { PhotoImage } from './PhotoImage';

type Props = { initialIndex: number; onClose: () => void; photoIds: readonly string[] };

const STEP_BY_SWIPE: Record<SwipeDirection, number> = { down: 0, left: 1, right: -1, up: 0 };

export function PhotoViewer({ initialIndex, onClose, photoIds }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const [{ height, width }, setViewportSize] = useState({ height: 0, width: 0 });
  const photoId = photoIds[index];
  const lastIndex = photoIds.length - 1;
  const title = t('reports.photos.label', { number: index + 1, total: photoIds.length });

  function moveIndex(step: number): void {
    setIndex((current) => Math.min(lastIndex, Math.max(0, current + step)));
  }

  return (
    <Modal
      aria-label={t('reports.photos.title')}
      navigationBarTranslucent
      onRequestClose={onClose}
      statusBarTranslucent
    >
      {/* On Android, a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[
          styles.fill,
          {
            backgroundColor: colors.page,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingTop: insets.top,
          },
        ]}
      >
        <View style={styles.header}>
          <AppText aria-live="polite" role="heading" variant="heading">
            {title}
          </AppText>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} variant="surface" />
        </View>
        <View
          onLayout={({ nativeEvent }) => setViewportSize(nativeEvent.layout)}
          style={styles.viewport}
        >
          {photoId !== undefined && (
            <ResumableZoom
              key={photoId}
              onSwipe={(direction) => moveIndex(STEP_BY_SWIPE[direction])}
            >
              <PhotoImage label={title} photoId={photoId} size="full" style={{ height, width }} />
            </ResumableZoom>
          )}
        </View>
        {lastIndex > 0 && (
          <View style={styles.footer}>
            <IconButton
              disabled={index === 0}
              icon={ChevronLeft}
              label={t('reports.photos.previous')}
              onPress={() => moveIndex(-1)}
              style={styles.stepButton}
              variant="surface"
            />
            <IconButton
              disabled={index === lastIndex}
              icon={ChevronRight}
              label={t('reports.photos.next')}
              onPress={() => moveIndex(1)}
              style={styles.stepButton}
              variant="surface"
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { flexDirection: 'row', gap: SPACING.md, justifyContent: 'center', padding: SPACING.lg },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: SPACING.lg,
  },
  stepButton: { height: MAIN_ACTION_HEIGHT, width: 2 * MAIN_ACTION_HEIGHT },
  viewport: { flex: 1, overflow: 'hidden' },
});
