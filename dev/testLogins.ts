/** The password of every demo and test account. */
export const TEST_PASSWORD = 'kilau-demo';

/** The accounts of the demo shop that `npm run dev` seeds. */
export const TEST_LOGINS = {
  owner: {email: 'owner@example.com', displayName: 'Ratna Dewi'},
  kemangCashier: {email: 'ayu@example.com', displayName: 'Ayu'},
  kemangSecondCashier: {email: 'budi@example.com', displayName: 'Budi'},
  tebetCashier: {email: 'citra@example.com', displayName: 'Citra'},
};
