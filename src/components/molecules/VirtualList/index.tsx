import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Activity, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { useHeldWhileCovered } from '@/hooks/navigation/useHeldWhileCovered';
import { useIsScreenVisible } from '@/hooks/navigation/useIsScreenVisible';

type Props<Item> = FlashListProps<Item> & { data: readonly Item[]; ref?: Ref<FlashListRef<Item>> };

function RowGap(): ReactElement {
  return <View style={styles.gap} />;
}

function getItemId({ id }: { id: string }): string {
  return id;
}

/** A recycling list of cards. */
export function VirtualList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  // A covered browser screen measures each row as 0 high, and FlashList would render all of them.
  const isPaused = !useIsScreenVisible() && Platform.OS === 'web';
  // A paused FlashList keeps its row indexes, and throws if its data shrinks.
  const data = useHeldWhileCovered(props.data);
  return (
    <Activity mode={isPaused ? 'hidden' : 'visible'}>
      <FlashList
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={RowGap}
        keyboardShouldPersistTaps="handled"
        keyExtractor={getItemId}
        maintainVisibleContentPosition={{ disabled: true }}
        {...props}
        data={data}
        // `data` can still be empty for a moment after the first row has been added.
        ListEmptyComponent={props.data.length === 0 ? props.ListEmptyComponent : null}
      />
    </Activity>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  gap: { height: SPACING.md },
});
