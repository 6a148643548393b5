import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { Icon } from '@/components/atoms/Icon';
import type { Toast } from '@/hooks/toasts/displayToast';

type Props = { toast: Toast };

export function ToastCard({ toast: { message, onPress, title, tone } }: Props): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card} tone={tone}>
      <Icon color={tone} icon={Bell} />
      <View aria-live="polite" style={styles.texts}>
        <AppText numberOfLines={1} variant="label">
          {title}
        </AppText>
        <AppText color="mutedText" numberOfLines={3}>
          {message}
        </AppText>
      </View>
      {onPress && <Icon color="mutedText" icon={ChevronRight} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', paddingVertical: SPACING.md },
  texts: { flex: 1 },
});
