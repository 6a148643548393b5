import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import type { MapTools } from '@/hooks/map/useMapTools';
import { useHasRole } from '@/hooks/session/useCurrentMember';

import { useToolActions } from './useToolActions';

type Props = { mapWidth: number; tools: MapTools };

/** A narrower map shows the drawing tools as icons, to keep one row. */
const ALL_LABELS_MIN_WIDTH = 660;

/** Hidden while a tool is in use, since starting another would discard the draft. */
export function Toolbar({ mapWidth, tools }: Props): null | ReactElement {
  const isDispatcher = useHasRole('dispatcher');
  const actions = useToolActions(tools);
  if (!isDispatcher || tools.draft) {
    return null;
  }

  return (
    <View style={styles.row}>
      {actions.map(({ icon, isDrawingTool, label, onPress }) =>
        isDrawingTool && mapWidth < ALL_LABELS_MIN_WIDTH ? (
          <IconButton icon={icon} key={label} label={label} onPress={onPress} variant="surface" />
        ) : (
          <Button
            icon={icon}
            key={label}
            label={label}
            onPress={onPress}
            style={styles.button}
            variant="surface"
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 10 },
  row: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
