import type {Order} from '@kilau/domain';
import {buildBranch, buildBusiness, buildCustomer} from '@kilau/domain/testing';
import type {ReceiptSource} from '../src/services/receipt/ReceiptSource';

export function buildReceiptSource(
  order: Order,
  overrides: Partial<ReceiptSource> = {},
): ReceiptSource {
  return {
    order,
    business: buildBusiness(),
    branch: buildBranch(),
    customer: buildCustomer(),
    cashierName: 'Ayu',
    serverAddress: 'https://kilau.test',
    ...overrides,
  };
}
