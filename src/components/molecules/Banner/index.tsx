import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Tone } from '@/assets/theme/colors';
import { RADIUS, SPACING } from '@/assets/theme/metrics';
import { FONT_FAMILY } from '@/assets/theme/typography';
import { AppText } from '@/components/atoms/AppText';
import { InfoLine } from '@/components/atoms/InfoLine';
import { Touchable } from '@/components/atoms/Touchable';
import { useAppearance } from '@/hooks/theme/useAppearance';

import { ICON_BY_TONE } from './toneIcons';

type Props = {
  action?: { label: string; onPress: () => void };
  icon?: LucideIcon;
  message: string;
  /** `strip` spans the screen under a header; `rounded` sits among cards or over the map. */
  shape?: 'rounded' | 'strip';
  /** `small` is for a status that stays on screen, where height is scarce. It truncates. */
  size?: 'regular' | 'small';
  tone?: Tone;
};

const SMALL_LINE_COUNT = 2;
const MAX_SHORT_MESSAGE_LENGTH = 50;

export function Banner({
  action,
  icon,
  message,
  shape = 'rounded',
  size = 'regular',
  tone = 'accent',
}: Props): ReactElement {
  const { colors } = useAppearance();
  const { fontScale } = useWindowDimensions();
  return (
    // The tint is translucent, so an opaque layer keeps the text readable over the map.
    <View style={[styles[shape], { backgroundColor: colors.page, borderColor: colors[tone] }]}>
      <View style={[styles.content, { backgroundColor: colors.tint[tone] }]}>
        <View
          accessible
          aria-live="polite"
          role={tone === 'danger' ? 'alert' : 'status'}
          style={[
            styles.message,
            styles[size],
            size === 'regular' && message.length > MAX_SHORT_MESSAGE_LENGTH && styles.long,
          ]}
        >
          <InfoLine
            color={tone}
            icon={icon ?? ICON_BY_TONE[tone]}
            maxLines={size === 'small' ? Math.ceil(SMALL_LINE_COUNT * fontScale) : undefined}
            size={size}
            text={message}
          />
        </View>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText
              color={tone}
              style={styles.actionLabel}
              variant={size === 'small' ? 'caption' : 'label'}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'flex-end', justifyContent: 'center', maxWidth: '100%' },
  actionLabel: { fontFamily: FONT_FAMILY.semiBold, textDecorationLine: 'underline' },
  content: {
    alignItems: 'center',
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.lg,
  },
  // On a phone, this moves the action under the message.
  long: { flexBasis: 200 },
  message: { flexGrow: 1 },
  regular: { flexBasis: 160, paddingVertical: SPACING.md },
  rounded: { borderRadius: RADIUS.control, borderWidth: 1, overflow: 'hidden' },
  small: { flexBasis: 150, paddingVertical: 6 },
  // Separates adjacent strips of one tone.
  strip: { paddingBottom: 1 },
});
