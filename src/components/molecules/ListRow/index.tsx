import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ForegroundColor } from '@/assets/theme/colors';
import { RADIUS, SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { Icon } from '@/components/atoms/Icon';
import { Touchable } from '@/components/atoms/Touchable';

type Props = {
  /** Defaults to true for a pressable row without `trailing`. */
  chevron?: boolean;
  leading?: ReactNode;
  /** Truncates the title. Only for a row that opens a screen with the full title. */
  maxTitleLines?: number;
  /** Makes the whole row a button, so `trailing` must then contain no control. */
  onPress?: () => void;
  subtitle?: null | string;
  title: string;
  titleColor?: ForegroundColor;
  trailing?: ReactNode;
};

const MIN_TEXT_WIDTH = 120;

export function ListRow({
  chevron,
  leading,
  maxTitleLines,
  onPress,
  subtitle,
  title,
  titleColor,
  trailing,
}: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const hasChevron = chevron ?? (onPress !== undefined && !trailing);
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText color={titleColor} numberOfLines={maxTitleLines} variant="subheading">
            {title}
          </AppText>
          {subtitle ? (
            <AppText color="mutedText" variant="caption">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
      {hasChevron && <Icon color="mutedText" icon={ChevronRight} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  // `trailing` moves under the texts when it would leave them less than MIN_TEXT_WIDTH.
  body: { alignItems: 'center', flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  row: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: SPACING.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
