const VERSION_DIGIT_INDEX = 14;
const VARIANT_DIGIT_INDEX = 19;

/**
 * Combines two random UUIDs into a third, so that the phone and the server give
 * the same id to a record that a mutation creates without naming it.
 */
export function deriveId(firstId: string, secondId: string): string {
  return firstId.replace(/[0-9a-f]/g, (digit, index: number) => {
    if (index === VERSION_DIGIT_INDEX || index === VARIANT_DIGIT_INDEX) {
      return digit;
    }
    const sum = parseInt(digit, 16) + parseInt(secondId.charAt(index), 16);
    return (sum % 16).toString(16);
  });
}
