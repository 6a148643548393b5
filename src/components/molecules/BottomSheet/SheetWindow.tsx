import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { SheetTopBarContext } from './SheetTopBarContext';

type Props = {
  alwaysOnTop: boolean;
  children: ReactNode;
  label: string;
  onRequestClose?: () => void;
};

export function SheetWindow({ alwaysOnTop, children, label, onRequestClose }: Props): ReactElement {
  const topBar = useContext(SheetTopBarContext);
  // A KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useEffect(() => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, []);

  // An iOS view controller presents one Modal or system picker at a time, and drops a second.
  // The overlay is a subview of the window, so it needs no presentation and covers both.
  if (alwaysOnTop && Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        {topBar}
        {children}
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      aria-label={label}
      navigationBarTranslucent
      onRequestClose={() => onRequestClose?.()}
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      transparent
    >
      {/* Takes a browser's focus, so that a key meant for the screen below presses no button. */}
      <View style={styles.focusTarget} tabIndex={alwaysOnTop ? -1 : undefined}>
        {topBar}
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  focusTarget: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
