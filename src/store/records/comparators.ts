import {
  type Branch,
  compareText,
  type Member,
  type MessageTemplate,
  type Order,
  type Service,
  TEMPLATE_STATUSES,
  type VersionedRecord,
} from '@kilau/domain';

import type {Comparator} from './collection';

export const compareIds: Comparator<VersionedRecord> = (first, second) =>
  compareText(first.id, second.id);

/** In the order of creation: `BR9` precedes `BR10`. */
export const compareBranches: Comparator<Branch> = (first, second) =>
  first.branchCode.length - second.branchCode.length ||
  compareText(first.branchCode, second.branchCode) ||
  compareIds(first, second);

export const compareMembers: Comparator<Member> = (first, second) =>
  compareText(
    first.displayName.toLowerCase(),
    second.displayName.toLowerCase(),
  ) || compareIds(first, second);

export const compareServices: Comparator<Service> = (first, second) =>
  compareText(first.name.toLowerCase(), second.name.toLowerCase()) ||
  compareIds(first, second);

export const compareTemplates: Comparator<MessageTemplate> = (first, second) =>
  TEMPLATE_STATUSES.indexOf(first.status) -
    TEMPLATE_STATUSES.indexOf(second.status) || compareIds(first, second);

export const compareNewestFirst: Comparator<
  VersionedRecord & {createdAt: string}
> = (first, second) =>
  compareText(second.createdAt, first.createdAt) || compareIds(first, second);

/** Compares times in place, since a call to another module doubles the sort's cost. */
export const compareOrders: Comparator<Order> = (first, second) => {
  if (first.createdAt !== second.createdAt) {
    return first.createdAt > second.createdAt ? -1 : 1;
  }
  return (
    compareText(second.orderNumber, first.orderNumber) ||
    compareIds(first, second)
  );
};
