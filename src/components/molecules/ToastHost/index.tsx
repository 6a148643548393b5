import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import FlashMessage from 'react-native-flash-message';

import { MAX_DIALOG_WIDTH, SPACING } from '@/assets/theme/metrics';
import { Banner } from '@/components/molecules/Banner';
import { useIsScreenVisible } from '@/hooks/navigation/useIsScreenVisible';
import {
  clearLatestToast,
  registerToastHost,
  type Toast,
  type ToastLayer,
} from '@/hooks/toasts/displayToast';

import { ToastCard } from './ToastCard';

type Props = { layer?: ToastLayer; style?: StyleProp<ViewStyle> };

function ToastMessage({ message: toast }: { message: Toast }): ReactElement {
  return (
    <View style={[styles.toast, !toast.onPress && styles.passThrough]}>
      {toast.title === undefined ? (
        <Banner message={toast.message} tone={toast.tone} />
      ) : (
        <ToastCard toast={toast} />
      )}
    </View>
  );
}

/** Shows toasts at the top of its parent. Mount it last, in a view without header or banners. */
export function ToastHost({ layer = 'screen', style }: Props): null | ReactElement {
  const isVisible = useIsScreenVisible();
  const [isPressable, setIsPressable] = useState(false);
  const registerHost = useCallback(
    (flashMessage: FlashMessage) =>
      registerToastHost((toast, duration) => {
        const handlePress = (): void => {
          clearLatestToast();
          flashMessage.hideMessage();
          toast.onPress?.();
        };
        setIsPressable(toast.onPress !== undefined);
        flashMessage.showMessage({ ...toast, duration, onPress: toast.onPress && handlePress });
      }, layer),
    [layer],
  );
  if (!isVisible) {
    return null;
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, style]}>
      <View style={[styles.column, !isPressable && styles.passThrough]}>
        <FlashMessage MessageComponent={ToastMessage} position="top" ref={registerHost} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: MAX_DIALOG_WIDTH, width: '100%' },
  overlay: { alignItems: 'center', pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'none' },
  toast: { padding: SPACING.sm },
});
