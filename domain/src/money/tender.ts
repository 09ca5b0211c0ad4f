const BANKNOTE_VALUES = [10_000, 50_000, 100_000];

/** Splits what the customer hands over into the payment and the change. */
export function calculateTender(balance: number, tenderedAmount: number) {
  const amount = Math.min(tenderedAmount, balance);
  return {amount, change: tenderedAmount - amount};
}

/** The two amounts above `balance` that a customer most likely pays in notes. */
export function getCashSuggestions(balance: number): number[] {
  const amounts = BANKNOTE_VALUES.map(
    value => Math.ceil(balance / value) * value,
  );
  return [...new Set(amounts)].filter(amount => amount > balance).slice(0, 2);
}
