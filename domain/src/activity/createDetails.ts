import type {ActivityDetails, ActivityKind} from './types';

export function createDetails<BranchId extends string | null>(
  kind: ActivityKind,
  fields: Partial<ActivityDetails> & {branchId: BranchId},
): ActivityDetails & {branchId: BranchId} {
  return {
    kind,
    amount: null,
    referenceAmount: null,
    orderId: null,
    orderNumber: null,
    subject: null,
    note: '',
    ...fields,
  };
}
