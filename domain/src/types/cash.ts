import type {VersionedRecord} from './business';
import type {
  CashEntryKind,
  DrawerEventKind,
  ExpenseCategory,
  PaymentMethod,
} from './enums';

export interface ExpenseVoid {
  id: string;
  reason: string;
  voidedBy: string;
  voidedAt: string;
}

export interface Expense extends VersionedRecord {
  branchId: string;
  category: ExpenseCategory;
  amount: number;
  method: PaymentMethod;
  note: string;
  createdBy: string;
  createdAt: string;
  businessDate: string;
  voided: ExpenseVoid | null;
}

/** One movement of cash. `amount` is negative when cash leaves the drawer. */
export interface CashEntry {
  id: string;
  kind: CashEntryKind;
  amount: number;
}

export interface DrawerClosing {
  /** The `open` event of the shift that was counted. */
  openingId: string;
  openingFloat: number;
  /** `openingFloat` plus the amounts of `entries`. */
  expectedAmount: number;
  entries: CashEntry[];
}

/** An immutable entry in a branch's drawer log, from which shifts are derived. */
export interface DrawerEvent extends VersionedRecord {
  branchId: string;
  kind: DrawerEventKind;
  /** The float, the cash moved or the cash counted, depending on `kind`. */
  amount: number;
  note: string;
  /** Set when `kind` is `close`. */
  closing: DrawerClosing | null;
  createdBy: string;
  createdAt: string;
  businessDate: string;
}
