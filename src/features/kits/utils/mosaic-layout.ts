import type { Size } from '@/utils/geometry';

import { getAspectRatio, type KitFormat } from './kit-formats';

export interface MosaicTile extends Size {
  format: KitFormat;
  left: number;
  top: number;
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Gives all `rows` one width, the largest at which their stack fits `bounds`, and centers the stack. */
function layOutRows(rows: (readonly KitFormat[])[], bounds: Size, gap: number): MosaicTile[] {
  const getRowHeight = (row: readonly KitFormat[], width: number): number =>
    (width - gap * (row.length - 1)) / sumValues(row.map(getAspectRatio));
  const getStackHeight = (width: number): number =>
    sumValues(rows.map((row) => getRowHeight(row, width))) + gap * (rows.length - 1);

  // The stack's height is linear in its width.
  const widthAtFullHeight = (bounds.height - getStackHeight(0)) / (getStackHeight(1) - getStackHeight(0));
  const stackWidth = Math.min(bounds.width, widthAtFullHeight);

  const tiles: MosaicTile[] = [];
  let top = (bounds.height - getStackHeight(stackWidth)) / 2;
  for (const row of rows) {
    const height = Math.max(getRowHeight(row, stackWidth), 0);
    let left = (bounds.width - stackWidth) / 2;
    for (const format of row) {
      const width = height * getAspectRatio(format);
      tiles.push({ format, left, top, width, height });
      left += width + gap;
    }
    top += height + gap;
  }
  return tiles;
}

function getTotalArea(tiles: MosaicTile[]): number {
  return sumValues(tiles.map(({ width, height }) => width * height));
}

/**
 * Positions `formats`, given in the order of `KIT_FORMATS`, at their true aspect ratios inside `bounds`: in one row, or
 * with the widest format above the others, whichever covers more area.
 */
export function computeMosaicLayout(formats: readonly KitFormat[], bounds: Size, gap: number): MosaicTile[] {
  const singleRow = layOutRows([formats], bounds, gap);
  if (formats.length < 2) return singleRow;
  const twoRows = layOutRows([formats.slice(-1), formats.slice(0, -1)], bounds, gap);
  return getTotalArea(twoRows) > getTotalArea(singleRow) ? twoRows : singleRow;
}
