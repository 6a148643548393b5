import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { Icon } from '@/components/atoms/Icon';

type Props = {
  hint: string;
};

export function MapUnavailable({ hint }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <Icon color="mutedText" icon={Compass} size="large" />
      <AppText align="center" color="mutedText" variant="caption">
        {t('map.unavailable')}
      </AppText>
      <AppText align="center" variant="label">
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.xs,
    justifyContent: 'center',
    padding: SPACING.lg,
  },
});
