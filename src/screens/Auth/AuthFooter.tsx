import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { EmergencyNotice } from '@/components/molecules/EmergencyNotice';
import { LanguagePicker } from '@/components/organisms/LanguagePicker';

export function AuthFooter(): ReactElement {
  return (
    <View style={styles.footer}>
      <View style={styles.languages}>
        <LanguagePicker />
      </View>
      <EmergencyNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.lg },
  languages: { alignItems: 'center' },
});
