export interface GridRow<Item> {
  /** The ISO date to show above the row, if it starts a day. */
  headingDate?: string;
  items: Item[];
}

export function createGridRows<Item>(items: readonly Item[], columnCount: number): GridRow<Item>[] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) => ({
    items: items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  }));
}

/** Starts a new row, with a heading, at each local calendar day. `items` must be sorted by date. */
export function createDatedGridRows<Item extends { createdAt: string }>(
  items: readonly Item[],
  columnCount: number,
): GridRow<Item>[] {
  const rows: GridRow<Item>[] = [];
  let previousDay = '';
  for (const item of items) {
    const day = new Date(item.createdAt).toDateString();
    const lastRow = rows.at(-1);
    if (!lastRow || day !== previousDay) {
      rows.push({ headingDate: item.createdAt, items: [item] });
    } else if (lastRow.items.length === columnCount) {
      rows.push({ items: [item] });
    } else {
      lastRow.items.push(item);
    }
    previousDay = day;
  }
  return rows;
}
