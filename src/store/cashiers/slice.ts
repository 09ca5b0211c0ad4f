import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** An employee whose session this phone keeps behind a PIN. */
export interface Cashier {
  userId: string;
  memberId: string;
  branchId: string | null;
  displayName: string;
}

interface CashiersState {
  list: Cashier[];
  /** The next employee to sign in is being added as a cashier. */
  isAddingCashier: boolean;
}

const initialState: CashiersState = {list: [], isAddingCashier: false};

export const cashiersSlice = createSlice({
  name: 'cashiers',
  initialState,
  reducers: {
    cashiersLoaded(state, action: PayloadAction<Cashier[]>) {
      state.list = action.payload;
    },
    cashierRemoved(state, action: PayloadAction<string>) {
      state.list = state.list.filter(({userId}) => userId !== action.payload);
    },
    cashierAdditionStarted(state) {
      state.isAddingCashier = true;
    },
    cashierAdditionEnded(state) {
      state.isAddingCashier = false;
    },
  },
});

export const {
  cashierAdditionEnded,
  cashierAdditionStarted,
  cashierRemoved,
  cashiersLoaded,
} = cashiersSlice.actions;
