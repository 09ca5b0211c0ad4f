/** Compares by code unit, which sorts ISO dates and timestamps by time. */
export function compareText(a: string, b: string): number {
  if (a === b) {
    return 0;
  }
  return a < b ? -1 : 1;
}
