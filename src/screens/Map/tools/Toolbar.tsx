import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { Button } from '@/components/atoms/Button';
import type { MapTools } from '@/hooks/map/useMapTools';
import { useHasRole } from '@/hooks/session/useCurrentMember';

import { useToolActions } from './useToolActions';

type Props = { tools: MapTools };

/** Hidden while a tool is in use, since starting another would discard the draft. */
export function Toolbar({ tools }: Props): null | ReactElement {
  const isDispatcher = useHasRole('dispatcher');
  const actions = useToolActions(tools);
  if (!isDispatcher || tools.draft) {
    return null;
  }

  return (
    <View style={styles.row}>
      {actions.map(({ icon, label, onPress }) => (
        <Button icon={icon} key={label} label={label} onPress={onPress} variant="surface" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
