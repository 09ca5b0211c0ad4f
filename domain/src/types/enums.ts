export const LANGUAGES = ['en', 'id'] as const;
export type Language = (typeof LANGUAGES)[number];

export const TIME_ZONES = [
  'Asia/Jakarta',
  'Asia/Makassar',
  'Asia/Jayapura',
] as const;
export type TimeZone = (typeof TIME_ZONES)[number];

export const ROLES = ['owner', 'employee'] as const;
export type Role = (typeof ROLES)[number];

export const UNITS = ['kg', 'item', 'm2'] as const;
export type Unit = (typeof UNITS)[number];

export const ROUNDING_MODES = ['off', 'up', 'down'] as const;
export type RoundingMode = (typeof ROUNDING_MODES)[number];

export const DISCOUNT_TYPES = ['amount', 'percent'] as const;
export type DiscountType = (typeof DISCOUNT_TYPES)[number];

export const PAYMENT_METHODS = [
  'cash',
  'transfer',
  'ewallet',
  'other',
] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_STATES = ['unpaid', 'partial', 'paid'] as const;
export type PaymentState = (typeof PAYMENT_STATES)[number];

/** The statuses that an order moves through, in sequence. */
export const PROGRESS_STATUSES = [
  'received',
  'processing',
  'done',
  'delivered',
] as const;
export type ProgressStatus = (typeof PROGRESS_STATUSES)[number];

export const ORDER_STATUSES = [...PROGRESS_STATUSES, 'void'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** Each progress status has a template; the last two are reminders. */
export const TEMPLATE_STATUSES = [
  ...PROGRESS_STATUSES,
  'void',
  'uncollected',
  'unpaid',
] as const;
export type TemplateStatus = (typeof TEMPLATE_STATUSES)[number];

export const EXPENSE_CATEGORIES = [
  'supplies',
  'utilities',
  'wages',
  'rent',
  'transport',
  'maintenance',
  'other',
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const DRAWER_EVENT_KINDS = [
  'open',
  'cashIn',
  'cashOut',
  'close',
] as const;
export type DrawerEventKind = (typeof DRAWER_EVENT_KINDS)[number];

export const CASH_ENTRY_KINDS = [
  'payment',
  'reversal',
  'refund',
  'expense',
  'expenseVoid',
  'cashIn',
  'cashOut',
] as const;
export type CashEntryKind = (typeof CASH_ENTRY_KINDS)[number];

export const SERVICE_ICON_NAMES = [
  'washing-machine',
  'tshirt-crew-outline',
  'lightning-bolt-outline',
  'iron-outline',
  'bed-outline',
  'shoe-sneaker',
  'hanger',
  'rug',
  'curtains',
  'bag-personal-outline',
  'teddy-bear',
  'tumble-dryer',
] as const;
export type ServiceIconName = (typeof SERVICE_ICON_NAMES)[number];
