import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { SPACING_UNIT } from '@/constants/design-tokens';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { THUMBNAIL_ASPECT_RATIO } from './moment-thumbnail';
import type { Moment } from '../utils/moment';

const CELL_GAP = 3 * SPACING_UNIT;
const MIN_COLUMN_COUNT = 2;

interface MomentGridProps {
  moments: Moment[];
  /** In points. The grid has as many columns as fit between the page margins. */
  minCellWidth: number;
  /** Space after the last row, in points. */
  bottomInset?: number;
  renderCell: (moment: Moment) => ReactElement;
}

/** Mounts only the rows near the viewport, so its cost does not depend on the number of Moments. */
export function MomentGrid({ moments, minCellWidth, bottomInset = 0, renderCell }: MomentGridProps): ReactElement {
  const { width, height, padding } = useWindowLayout();
  const rowWidth = width - padding.left - padding.right + CELL_GAP;
  const columnCount = Math.max(Math.floor(rowWidth / (minCellWidth + CELL_GAP)), MIN_COLUMN_COUNT);
  const cellWidth = rowWidth / columnCount - CELL_GAP;

  return (
    <FlatList
      // FlatList does not support a change of `numColumns`.
      key={columnCount}
      testID="moment-grid"
      data={moments}
      numColumns={columnCount}
      initialNumToRender={Math.ceil(height / (cellWidth / THUMBNAIL_ASPECT_RATIO))}
      windowSize={5}
      renderItem={({ item }) => <View style={{ width: cellWidth }}>{renderCell(item)}</View>}
      columnWrapperStyle={{ gap: CELL_GAP, paddingBottom: CELL_GAP }}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      showsVerticalScrollIndicator={false}
    />
  );
}
