/** Exact for non-negative integers while `2 * numerator` is a safe integer. */
export function divideHalfUp(numerator: number, denominator: number): number {
  return Math.floor((2 * numerator + denominator) / (2 * denominator));
}

/** Converts a value with at most two decimals to an exact integer. */
export function toHundredths(value: number): number {
  return Math.round(value * 100);
}

export function hasAtMostDecimals(
  value: number,
  decimalCount: number,
): boolean {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale === value;
}

export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
