import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { IconButton } from '@/components/atoms/IconButton';

type Props = {
  actions?: ReactNode;
  onBack?: () => void;
  subtitle?: string;
  title: string;
};

export function ScreenHeader({ actions, onBack, subtitle, title }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, !onBack && styles.rootHeader]}>
      {onBack && (
        <IconButton
          icon={ArrowLeft}
          label={t('common.back')}
          onPress={onBack}
          style={styles.backButton}
        />
      )}
      <View style={styles.titles}>
        <AppText numberOfLines={2} role="heading" variant={onBack ? 'heading' : 'title'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText color="mutedText" numberOfLines={1} variant="caption">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    maxWidth: '100%',
  },
  backButton: { marginLeft: -SPACING.md, marginRight: -SPACING.sm },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  rootHeader: { flexWrap: 'wrap', paddingBottom: SPACING.sm, paddingTop: SPACING.lg },
  titles: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
