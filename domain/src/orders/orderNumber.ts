const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function toLetters(index: number): string {
  const prefix =
    index < LETTERS.length
      ? ''
      : toLetters(Math.floor(index / LETTERS.length) - 1);
  return prefix + LETTERS.charAt(index % LETTERS.length);
}

/** Maps the zero-based `deviceIndex` to '', `B`, `C`, … `Z`, `AA`, `AB`, …. */
export function getDeviceCode(deviceIndex: number): string {
  return deviceIndex === 0 ? '' : toLetters(deviceIndex);
}

export function formatOrderNumber(parts: {
  branchCode: string;
  businessDate: string;
  deviceCode: string;
  sequenceNumber: number;
}): string {
  const compactDate = parts.businessDate.replace(/-/g, '');
  const sequence = String(parts.sequenceNumber).padStart(4, '0');
  return `${parts.branchCode}-${compactDate}-${parts.deviceCode}${sequence}`;
}

/** The part that staff read out: `B0007` of `BR1-20260915-B0007`. */
export function getShortOrderNumber(orderNumber: string): string {
  return orderNumber.slice(orderNumber.lastIndexOf('-') + 1);
}
