/** Binary search: `passes` is false up to some item and true from there on. */
export function firstIndexWhere<T>(
  items: ArrayLike<T>,
  passes: (item: T) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (passes(items[middle]!)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}
