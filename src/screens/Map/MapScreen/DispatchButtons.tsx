import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { Button } from '@/components/atoms/Button';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

export function DispatchButtons(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <View style={styles.row}>
      <Button
        icon={Plus}
        label={t('map.newOperation')}
        onPress={() => navigation.navigate('NewOperation')}
        style={styles.button}
      />
      <Button
        icon={Plus}
        label={t('map.newTask')}
        onPress={() => navigation.navigate('NewTask')}
        style={styles.button}
        variant="surface"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
