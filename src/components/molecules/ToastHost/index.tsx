import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_DIALOG_WIDTH, MIN_TOUCH_SIZE, SPACING } from '@/assets/theme/metrics';
import { Banner } from '@/components/molecules/Banner';
import { registerToastHost, type Toast } from '@/hooks/toasts/displayToast';

import { ToastCard } from './ToastCard';

function ToastMessage({ message: toast }: { message: Toast }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.toast, { marginTop: insets.top }, !toast.onPress && styles.passThrough]}>
      {toast.title === undefined ? (
        <Banner message={toast.message} tone={toast.tone} />
      ) : (
        <ToastCard toast={toast} />
      )}
    </View>
  );
}

/** Mount it once, after the app's content. */
export function ToastHost(): ReactElement {
  const [isPressable, setIsPressable] = useState(false);
  const registerHost = useCallback(
    (flashMessage: FlashMessage) =>
      registerToastHost((toast, duration) => {
        const handlePress = (): void => {
          flashMessage.hideMessage();
          toast.onPress?.();
        };
        setIsPressable(toast.onPress !== undefined);
        flashMessage.showMessage({ ...toast, duration, onPress: toast.onPress && handlePress });
      }),
    [],
  );

  return (
    <View style={[styles.overlay, isPressable && styles.belowHeader]}>
      <View style={[styles.column, !isPressable && styles.passThrough]}>
        <FlashMessage MessageComponent={ToastMessage} position="top" ref={registerHost} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  belowHeader: { marginTop: MIN_TOUCH_SIZE + SPACING.md },
  column: { maxWidth: MAX_DIALOG_WIDTH, width: '100%' },
  overlay: {
    alignItems: 'center',
    left: 0,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: 0,
    top: 0,
  },
  // A toast covers the header, whose buttons must keep working.
  passThrough: { pointerEvents: 'none' },
  toast: { padding: SPACING.sm },
});
