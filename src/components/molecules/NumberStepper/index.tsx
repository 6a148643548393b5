import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { IconButton } from '@/components/atoms/IconButton';

type Props = {
  label: string;
  max: number;
  min: number;
  onChange: (value: number) => void;
  value: number;
};

export function NumberStepper({ label, max, min, onChange, value }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-label={label} role="group" style={styles.row}>
      <AppText style={styles.label} variant="subheading">
        {label}
      </AppText>
      <IconButton
        disabled={value <= min}
        icon={Minus}
        label={t('common.decrease')}
        onPress={() => onChange(value - 1)}
        variant="secondary"
      />
      <AppText align="center" aria-live="polite" style={styles.value} variant="title">
        {value}
      </AppText>
      <IconButton
        disabled={value >= max}
        icon={Plus}
        label={t('common.increase')}
        onPress={() => onChange(value + 1)}
        variant="secondary"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  value: { minWidth: 36 },
});
