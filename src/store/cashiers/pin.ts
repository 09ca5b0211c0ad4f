export const PIN_LENGTH = 4;

/** After this many wrong PINs in a row, the cashier needs their password. */
export const MAX_PIN_ATTEMPT_COUNT = 5;

/** One repeated digit, or a run such as 1234 or 4321. */
export function isPinTooSimple(pin: string): boolean {
  return (
    new Set(pin).size === 1 ||
    '0123456789'.includes(pin) ||
    '9876543210'.includes(pin)
  );
}
