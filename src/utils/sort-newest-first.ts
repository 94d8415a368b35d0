/** Returns a sorted copy. ISO dates in UTC sort as text. */
export function sortNewestFirst<Item extends { createdAt: string }>(items: readonly Item[]): Item[] {
  return [...items].sort(
    (left, right) => Number(left.createdAt < right.createdAt) - Number(left.createdAt > right.createdAt),
  );
}
