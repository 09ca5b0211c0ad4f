import type {OrderStatus, TemplateStatus} from '@kilau/domain';
import {STATUS_APPEARANCE} from '../../../components';

export const TEMPLATE_APPEARANCE = {
  ...STATUS_APPEARANCE,
  uncollected: {icon: 'clock-outline', tone: 'warning'},
  unpaid: {icon: 'cash-clock', tone: 'warning'},
} as const satisfies Record<TemplateStatus, unknown>;

/** The other templates are reminders, which are only sent on demand. */
export function isStatusTemplate(
  status: TemplateStatus,
): status is OrderStatus {
  return status in STATUS_APPEARANCE;
}
