import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { Button } from '@/components/atoms/Button';
import type { MapTools } from '@/hooks/map/useMapTools';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

import { ToolsMenu } from '../tools/ToolsMenu';

type Props = { hasToolbar: boolean; tools: MapTools };

export function DispatchButtons({ hasToolbar, tools }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <View style={styles.row}>
      <Button
        icon={Plus}
        label={t('map.newOperation')}
        onPress={() => navigation.navigate('NewOperation')}
      />
      {hasToolbar ? (
        <Button
          icon={Plus}
          label={t('map.newTask')}
          onPress={() => navigation.navigate('NewTask')}
          variant="surface"
        />
      ) : (
        <ToolsMenu tools={tools} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, pointerEvents: 'box-none' },
});
