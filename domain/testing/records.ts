import type {Branch, Business, Customer, Member, Service} from '../src';
import {
  BRANCH_ID,
  createTestId,
  CUSTOMER_ID,
  DEFAULT_TIMESTAMP,
  OWNER_ID,
  SERVICE_ID,
} from './ids';

export function buildBusiness(overrides: Partial<Business> = {}): Business {
  return {
    id: createTestId(),
    version: 1,
    name: 'Fresh Wash',
    language: 'en',
    roundingMode: 'off',
    roundingMultiple: 500,
    receiptHeader: '',
    receiptFooter: '',
    fragrances: [],
    employeesCanCorrectOrders: false,
    ...overrides,
  };
}

export function buildBranch(overrides: Partial<Branch> = {}): Branch {
  return {
    id: BRANCH_ID,
    version: 1,
    name: 'Kemang',
    branchCode: 'BR1',
    address: 'Jl. Kemang Selatan 5',
    phone: '',
    timeZone: 'Asia/Jakarta',
    active: true,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    id: OWNER_ID,
    version: 1,
    role: 'owner',
    branchId: null,
    displayName: 'Ayu',
    active: true,
    ...overrides,
  };
}

export function buildService(overrides: Partial<Service> = {}): Service {
  return {
    id: SERVICE_ID,
    version: 1,
    name: 'Wash per kg',
    unit: 'kg',
    price: 7_000,
    branchPrices: [],
    minimumQuantity: null,
    estimatedDays: 2,
    turnaroundHours: null,
    iconName: 'washing-machine',
    active: true,
    deleted: false,
    ...overrides,
  };
}

export function buildCustomer(overrides: Partial<Customer> = {}): Customer {
  return {
    id: CUSTOMER_ID,
    version: 1,
    name: 'Sari Wulandari',
    phone: '6281255500142',
    address: 'Jl. Kemang Raya 18',
    note: '',
    archived: false,
    hasOrders: false,
    deleted: false,
    updatedAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}
