import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsDoubleTapWindow } from '@/hooks/gestures/useIsDoubleTapWindow';

type Props = { contentKey: string };

/** Absorbs the second half of a double tap, which would otherwise answer or close a new sheet. */
export function DoubleTapGuard({ contentKey }: Props): null | ReactElement {
  return useIsDoubleTapWindow(contentKey) ? (
    <View onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />
  ) : null;
}
