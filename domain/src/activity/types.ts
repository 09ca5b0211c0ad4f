export const ACTIVITY_KINDS = [
  'orderVoided',
  'orderCorrected',
  'discountGiven',
  'priceChanged',
  'unpaidHandover',
  'refundPaid',
  'paymentReversed',
  'expenseRecorded',
  'expenseVoided',
  'cashWithdrawn',
  'drawerDifference',
  'staffJoined',
  'staffMoved',
  'staffDeactivated',
  'staffReactivated',
] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

export type StaffActivityKind = Extract<ActivityKind, `staff${string}`>;

/** What happened, without who did it and when. */
export interface ActivityDetails {
  kind: ActivityKind;
  /** `null` on a staff change that concerns an owner. */
  branchId: string | null;
  /**
   * The order's total, the discount, the unit price, the unpaid balance, the
   * money moved, or counted less expected cash. `null` on a staff change.
   */
  amount: number | null;
  /** The list price, the corrected order's total or the expected cash. */
  referenceAmount: number | null;
  orderId: string | null;
  orderNumber: string | null;
  /** The service name, payment method, expense category or staff name. */
  subject: string | null;
  /** The reason or note that the author typed. */
  note: string;
}

export type BranchActivityDetails = ActivityDetails & {branchId: string};

export interface Activity extends ActivityDetails {
  /** The author. */
  memberId: string;
  /** Differs from `memberId` when someone else was signed in at upload. */
  uploaderId: string;
  occurredAt: string;
  businessDate: string;
}

export interface ActivityEntry extends Activity {
  id: string;
}
