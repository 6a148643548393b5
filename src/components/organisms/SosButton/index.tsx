import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { Touchable } from '@/components/atoms/Touchable';
import { useHoldGesture } from '@/hooks/gestures/useHoldGesture';
import { useSosTrigger } from '@/hooks/sos/useSosTrigger';
import { useAppearance } from '@/hooks/theme/useAppearance';

import { ProgressRing } from './ProgressRing';

type Props = { diameter?: number };

const HOLD_DURATION_MS = 1500;

/** A hold sends. A tap, key press or screen reader's activation opens a confirmation instead. */
export function SosButton({ diameter = MIN_TOUCH_SIZE }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { openConfirmation, sendSos } = useSosTrigger();
  const { pressHandlers, progress } = useHoldGesture({
    durationMs: HOLD_DURATION_MS,
    onHold: sendSos,
    onTap: openConfirmation,
  });
  return (
    <Touchable
      {...pressHandlers}
      accessibilityHint={t('sos.buttonHint')}
      pressRetentionOffset={MIN_TOUCH_SIZE}
      style={[
        styles.button,
        { backgroundColor: colors.dangerFill, height: diameter, width: diameter },
      ]}
    >
      <AppText
        color="onFill"
        maxFontSizeMultiplier={1.2}
        selectable={false}
        variant={diameter > MIN_TOUCH_SIZE ? 'heading' : 'label'}
      >
        {t('sos.title')}
      </AppText>
      {progress > 0 && <ProgressRing innerDiameter={diameter} progress={progress} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.pill, justifyContent: 'center' },
});
