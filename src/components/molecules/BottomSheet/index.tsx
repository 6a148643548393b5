import X from 'lucide-react-native/icons/x';
import { MotiView } from 'moti';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, MAX_DIALOG_WIDTH, RADIUS, SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { IconButton } from '@/components/atoms/IconButton';
import { ScrollArea } from '@/components/atoms/ScrollArea';
import { ToastHost } from '@/components/molecules/ToastHost';
import { useAppearance } from '@/hooks/theme/useAppearance';
import { useIsWideWindow } from '@/hooks/theme/useIsWideWindow';

import { DoubleTapGuard } from './DoubleTapGuard';
import { SheetTopBarContext } from './SheetTopBarContext';
import { SheetWindow } from './SheetWindow';

type Props = {
  /** For a sheet that opens by itself, possibly while another is showing. */
  alwaysOnTop?: boolean;
  children: ReactNode;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  /** Shown above the title. */
  header?: ReactNode;
  /** Called by the close button, the scrim, Android's back and Escape. Omit it to require an answer. */
  onClose?: () => void;
  title: string;
  visible: boolean;
};

// The title does not scroll, so at a larger scale a long one would push the footer off the screen.
const MAX_TITLE_FONT_SCALE = 1.3;

export function BottomSheet({
  alwaysOnTop = false,
  children,
  footer,
  header,
  onClose,
  title,
  visible,
}: Props): null | ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideWindow();
  const hasTopBar = useContext(SheetTopBarContext) !== null;
  const hasFooter = Boolean(footer);
  if (!visible) {
    return null;
  }
  return (
    <SheetWindow alwaysOnTop={alwaysOnTop} label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          isWide && styles.centered,
          { backgroundColor: colors.scrim, paddingTop: hasTopBar ? 0 : insets.top + SPACING.xl },
        ]}
      >
        {/* Not a Pressable, which would take the keyboard focus when the sheet opens. */}
        <View
          onResponderRelease={onClose}
          onStartShouldSetResponder={() => true}
          style={StyleSheet.absoluteFill}
        />
        <MotiView
          animate={{ translateY: 0 }}
          from={{ translateY: SPACING.xxl }}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isWide ? styles.dialog : { paddingBottom: insets.bottom },
            { backgroundColor: colors.card, borderColor: colors.line },
          ]}
          transition={{ duration: 160, type: 'timing' }}
        >
          {header ? <View style={styles.header}>{header}</View> : null}
          <View style={styles.titleRow}>
            <AppText
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
              role="heading"
              style={styles.title}
              variant="title"
            >
              {title}
            </AppText>
            {onClose && (
              <IconButton
                icon={X}
                label={t('common.close')}
                onPress={onClose}
                style={styles.closeButton}
              />
            )}
          </View>
          <ScrollArea
            contentContainerStyle={[styles.section, hasFooter && styles.aboveFooter]}
            isAboveFooter={hasFooter}
          >
            {children}
          </ScrollArea>
          {hasFooter && <View style={[styles.section, styles.footer]}>{footer}</View>}
        </MotiView>
        <ToastHost layer="sheet" style={!hasTopBar && { top: insets.top }} />
      </KeyboardAvoidingView>
      <DoubleTapGuard contentKey={title} />
    </SheetWindow>
  );
}

const styles = StyleSheet.create({
  aboveFooter: { paddingBottom: SPACING.sm },
  centered: { justifyContent: 'center' },
  closeButton: { marginRight: -SPACING.md },
  container: { alignItems: 'center', flex: 1, justifyContent: 'flex-end' },
  dialog: {
    borderBottomWidth: 1,
    borderRadius: RADIUS.sheet,
    marginBottom: SPACING.xl,
    maxWidth: MAX_DIALOG_WIDTH,
    paddingBottom: SPACING.sm,
  },
  footer: { paddingTop: SPACING.md },
  header: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
  section: {
    gap: SPACING.md,
    paddingBottom: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xs,
  },
  sheet: {
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    flexShrink: 1,
    maxWidth: MAX_CONTENT_WIDTH,
    paddingTop: SPACING.lg,
    width: '100%',
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
  titleRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
  },
});
