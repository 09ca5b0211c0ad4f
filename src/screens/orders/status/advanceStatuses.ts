import {
  getLaterStatuses,
  type OrderStatus,
  type ProgressStatus,
} from '@kilau/domain';

/** A status that an existing order can be moved to. */
export type AdvanceStatus = Exclude<ProgressStatus, 'received'>;

/** Nearest first. */
export function getAdvanceStatuses(status: OrderStatus): AdvanceStatus[] {
  return getLaterStatuses(status).filter(
    laterStatus => laterStatus !== 'received',
  );
}
