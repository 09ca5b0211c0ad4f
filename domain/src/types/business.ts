import type {
  Language,
  Role,
  RoundingMode,
  ServiceIconName,
  TemplateStatus,
  TimeZone,
  Unit,
} from './enums';

/**
 * A record that is synchronized to phones. `version` is the business's version
 * counter at the record's last change, or 0 before the server has stored it.
 */
export interface VersionedRecord {
  id: string;
  version: number;
}

export interface Business extends VersionedRecord {
  name: string;
  language: Language;
  roundingMode: RoundingMode;
  roundingMultiple: number;
  receiptHeader: string;
  receiptFooter: string;
  fragrances: string[];
  employeesCanCorrectOrders: boolean;
}

export interface Branch extends VersionedRecord {
  name: string;
  /** The prefix of the branch's order numbers, such as `BR1`. */
  branchCode: string;
  address: string;
  phone: string;
  timeZone: TimeZone;
  active: boolean;
}

export interface Member extends VersionedRecord {
  role: Role;
  /** `null` for an owner, who works in every branch. */
  branchId: string | null;
  displayName: string;
  active: boolean;
}

export interface BranchPrice {
  branchId: string;
  price: number;
}

export interface Service extends VersionedRecord {
  name: string;
  unit: Unit;
  price: number;
  branchPrices: BranchPrice[];
  /** The minimum billed weight of a `kg` service. */
  minimumQuantity: number | null;
  estimatedDays: number;
  /** Set on an express service, where it replaces `estimatedDays`. */
  turnaroundHours: number | null;
  iconName: ServiceIconName;
  active: boolean;
  /** A tombstone: hidden everywhere, but an offline order may still use it. */
  deleted: boolean;
}

export interface MessageTemplate extends VersionedRecord {
  status: TemplateStatus;
  body: string;
  enabled: boolean;
}

export interface Customer extends VersionedRecord {
  name: string;
  /** International digits without `+`. */
  phone: string | null;
  address: string;
  note: string;
  archived: boolean;
  /** Covers all branches, including those that the reader cannot see. */
  hasOrders: boolean;
  /** A tombstone: hidden everywhere, but an offline order may still use it. */
  deleted: boolean;
  updatedAt: string;
}
