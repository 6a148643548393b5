import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_DIALOG_WIDTH, SPACING } from '@/assets/theme/metrics';
import { Banner } from '@/components/molecules/Banner';
import { registerToastHost, type Toast } from '@/hooks/toasts/showToast';

function ToastMessage({ message: toast }: { message: Toast }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.toast, { marginTop: insets.top }]}>
      <Banner message={toast.message} tone={toast.tone} />
    </View>
  );
}

/** Mount it once, after the app's content. */
export function ToastHost(): ReactElement {
  return (
    <View style={styles.overlay}>
      <FlashMessage MessageComponent={ToastMessage} position="top" ref={registerToastHost} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A toast covers the header, whose buttons must keep working.
  overlay: { left: 0, pointerEvents: 'none', position: 'absolute', right: 0, top: 0 },
  toast: {
    alignSelf: 'center',
    maxWidth: MAX_DIALOG_WIDTH,
    padding: SPACING.sm,
    pointerEvents: 'none',
    width: '100%',
  },
});
