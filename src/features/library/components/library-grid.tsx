import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList, View, type ViewToken } from 'react-native';

import { Text } from '@/components/ui/text';
import { useFileChecks } from '@/hooks/use-file-checks';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { formatDay } from '@/utils/format';

import type { GridRow } from '../utils/grid-rows';

/** The rows of the first render. They also count as visible until the list has reported its layout. */
const INITIAL_ROW_COUNT = 4;
/** The visible area and two more above and below it. */
const MOUNTED_VIEWPORT_COUNT = 5;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1 };

interface LibraryGridProps<Item> {
  rows: GridRow<Item>[];
  columnCount: number;
  gap: number;
  renderItem: (item: Item) => ReactElement;
  /** Called for the items on screen, one at a time. */
  checkItem: (id: string) => Promise<unknown>;
}

/** A virtualized grid that scrolls under the tab bar and checks the files of the items that it shows. */
export function LibraryGrid<Item extends { id: string }>({
  rows,
  columnCount,
  gap,
  renderItem,
  checkItem,
}: LibraryGridProps<Item>): ReactElement {
  const { tabBarInset } = useWindowLayout();
  const [visibleRange, setVisibleRange] = useState({ start: 0, end: INITIAL_ROW_COUNT });
  const visibleIds = useMemo(
    () => rows.slice(visibleRange.start, visibleRange.end).flatMap((row) => row.items.map((item) => item.id)),
    [rows, visibleRange],
  );
  useFileChecks(visibleIds, checkItem);

  const handleViewableRowsChange = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    const indices = viewableItems.map((token) => token.index ?? 0);
    if (indices.length > 0) setVisibleRange({ start: Math.min(...indices), end: Math.max(...indices) + 1 });
  }, []);

  function renderRow({ item: { headingDate, items } }: { item: GridRow<Item> }): ReactElement {
    return (
      <View style={{ paddingBottom: gap }}>
        {headingDate && (
          <Text role="heading" variant="heading" className="pb-2 pt-1.5">
            {formatDay(headingDate)}
          </Text>
        )}
        <View className="flex-row" style={{ gap }}>
          {Array.from({ length: columnCount }, (_, columnIndex) => items[columnIndex]).map((item, columnIndex) => (
            <View key={item?.id ?? columnIndex} className="flex-1">
              {item && renderItem(item)}
            </View>
          ))}
        </View>
      </View>
    );
  }

  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => row.items.map((item) => item.id).join()}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={INITIAL_ROW_COUNT}
      windowSize={MOUNTED_VIEWPORT_COUNT}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableRowsChange}
      contentContainerStyle={{ paddingBottom: tabBarInset }}
      showsVerticalScrollIndicator={false}
    />
  );
}
