import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { PhotoSize } from '@domain/photos';
import { RADIUS } from '@/assets/theme/metrics';
import { Icon } from '@/components/atoms/Icon';
import { ErrorState } from '@/components/molecules/ErrorState';
import { usePhotoSource } from '@/hooks/reports/usePhotoSource';
import { useConnection } from '@/hooks/session/useConnection';
import { useAppearance } from '@/hooks/theme/useAppearance';

type Props = { label: string; photoId: string; size: PhotoSize; style: StyleProp<ViewStyle> };

/** It holds the load state of one photo, so give it a `key` where `photoId` can change. */
export function PhotoImage({ label, photoId, size, style }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { status } = useConnection();
  const { data: source, error, refetch } = usePhotoSource(photoId, size);
  const [isLoaded, setIsLoaded] = useState(false);
  // An image that failed is loaded again once the connection status changes.
  const [statusAtFailure, setStatusAtFailure] = useState<null | typeof status>(null);
  if (statusAtFailure !== null && statusAtFailure !== status) {
    setStatusAtFailure(null);
  }
  const isThumbnail = size === 'thumbnail';
  const frameStyle = [
    styles.frame,
    isThumbnail && [styles.thumbnail, { backgroundColor: colors.tint.neutral }],
    style,
  ];

  function retryLoad(): void {
    setStatusAtFailure(null);
    refetch();
  }

  if (error !== null || statusAtFailure !== null) {
    return isThumbnail ? (
      <View accessible aria-label={t('reports.photos.loadFailed')} role="img" style={frameStyle}>
        <Icon color="mutedText" icon={ImageOff} size="large" />
      </View>
    ) : (
      <View style={frameStyle}>
        <ErrorState
          message={t(status === 'offline' ? 'errors.no_connection' : 'reports.photos.loadFailed')}
          onRetry={retryLoad}
        />
      </View>
    );
  }
  return (
    <View style={frameStyle}>
      {!isLoaded && <ActivityIndicator aria-label={t('common.loading')} color={colors.mutedText} />}
      {source && (
        <Image
          accessibilityIgnoresInvertColors
          aria-label={label}
          onError={() => setStatusAtFailure(status)}
          onLoad={() => setIsLoaded(true)}
          resizeMode={isThumbnail ? 'cover' : 'contain'}
          source={source}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  thumbnail: { aspectRatio: 1, borderRadius: RADIUS.control, overflow: 'hidden' },
});
