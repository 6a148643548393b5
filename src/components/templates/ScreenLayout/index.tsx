import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/assets/theme/metrics';
import { Divider } from '@/components/atoms/Divider';
import { ScrollArea } from '@/components/atoms/ScrollArea';
import { ScreenHeader } from '@/components/molecules/ScreenHeader';
import { ToastHost } from '@/components/molecules/ToastHost';
import { useAppearance } from '@/hooks/theme/useAppearance';
import { useIsWideWindow } from '@/hooks/theme/useIsWideWindow';

type Props = {
  /** Spans the window under the header. */
  banner?: ReactNode;
  children: ReactNode;
  /** The main action, pinned above the keyboard. */
  footer?: ReactNode;
  /** Keeps the header's right corner, however the title and actions wrap. */
  headerAccessory?: ReactNode;
  headerActions?: ReactNode;
  /** Omit it on a tab's root screen, which gets a large title. */
  onBack?: () => void;
  /** Pass false if `children` contains its own list. */
  scrollable?: boolean;
  subtitle?: string;
  title: string;
};

export function ScreenLayout({
  banner,
  children,
  footer,
  headerAccessory,
  headerActions,
  onBack,
  scrollable = true,
  subtitle,
  title,
}: Props): ReactElement {
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const isBesideMap = useIsWideWindow();
  const isTabRoot = onBack === undefined;
  const safeAreaPadding = {
    // On a narrow window, the tab bar already covers the bottom inset.
    paddingBottom: isBesideMap ? insets.bottom : 0,
    paddingLeft: isBesideMap ? 0 : insets.left,
    paddingRight: isBesideMap ? 0 : insets.right,
    paddingTop: insets.top,
  };
  const bodyStyle = [styles.column, styles.body, isTabRoot && styles.tabRootBody];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <View style={[styles.fill, safeAreaPadding]}>
        <View style={[styles.column, styles.header]}>
          <View style={styles.fill}>
            <ScreenHeader
              actions={headerActions}
              onBack={onBack}
              subtitle={subtitle}
              title={title}
            />
          </View>
          {headerAccessory ? (
            <View style={[styles.accessory, isTabRoot && styles.tabRootAccessory]}>
              {headerAccessory}
            </View>
          ) : null}
        </View>
        {!isTabRoot && <Divider />}
        {banner}
        <View style={styles.fill}>
          {scrollable ? (
            <ScrollArea
              contentContainerStyle={[bodyStyle, styles.scrollContent]}
              isAboveFooter={Boolean(footer)}
            >
              {children}
            </ScrollArea>
          ) : (
            <View style={[bodyStyle, styles.fill]}>{children}</View>
          )}
          {/* Beside the map, toasts show on the map. */}
          {!isBesideMap && <ToastHost />}
        </View>
        {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  accessory: { alignSelf: 'center', marginLeft: -SPACING.sm, paddingRight: SPACING.lg },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  column: { alignSelf: 'center', maxWidth: MAX_CONTENT_WIDTH, width: '100%' },
  fill: { flex: 1 },
  footer: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
  header: { flexDirection: 'row' },
  scrollContent: { flexGrow: 1, paddingBottom: SPACING.lg },
  tabRootAccessory: { alignSelf: 'flex-start', paddingTop: SPACING.lg },
  tabRootBody: { paddingTop: SPACING.sm },
});
