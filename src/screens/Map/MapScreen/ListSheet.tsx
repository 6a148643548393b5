import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { BottomSheet } from '@/components/molecules/BottomSheet';
import { VirtualList } from '@/components/molecules/VirtualList';

type Props<Item> = {
  emptyState?: ReactElement;
  items: readonly Item[];
  onClose: () => void;
  renderRow: (item: Item) => null | ReactElement;
  title: string;
};

const ESTIMATED_ROW_HEIGHT = 76;
const MAX_WINDOW_HEIGHT_RATIO = 0.6;

export function ListSheet<Item extends { id: string }>({
  emptyState,
  items,
  onClose,
  renderRow,
  title,
}: Props<Item>): ReactElement {
  const { fontScale, height: windowHeight } = useWindowDimensions();
  // A recycling list cannot take its height from its content.
  const height = Math.min(
    items.length * ESTIMATED_ROW_HEIGHT * fontScale,
    windowHeight * MAX_WINDOW_HEIGHT_RATIO,
  );

  return (
    <BottomSheet onClose={onClose} title={title} visible>
      {items.length === 0 ? (
        emptyState
      ) : (
        <View style={{ height }}>
          <VirtualList
            data={items}
            nestedScrollEnabled
            renderItem={({ item }) => renderRow(item)}
          />
        </View>
      )}
    </BottomSheet>
  );
}
