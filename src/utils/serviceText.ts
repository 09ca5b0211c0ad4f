import type {Service} from '@kilau/domain';
import {i18n} from '../i18n';
import type {Formatter} from './formatter';

type Turnaround = Pick<Service, 'estimatedDays' | 'turnaroundHours'>;

/** `6 hours`, `today` or `2 days`, with a no-break space. */
export function formatTurnaround(
  {estimatedDays, turnaroundHours}: Turnaround,
  format: Formatter,
): string {
  const t = i18n.getFixedT(format.language);
  const dayText =
    estimatedDays === 0
      ? t('cashier.services.today')
      : t('cashier.services.days', {count: estimatedDays});
  const text =
    turnaroundHours === null
      ? dayText
      : t('cashier.services.hours', {count: turnaroundHours});
  return text.replace(' ', '\u00a0');
}

/** `Rp8,000/kg · 2 days` */
export function formatServiceSummary(
  service: Service,
  price: number,
  format: Formatter,
): string {
  const t = i18n.getFixedT(format.language);
  const unitSuffix =
    service.unit === 'item' ? '' : `/${t(`common.unit.${service.unit}`)}`;
  return `${format.rupiah(price)}${unitSuffix} · ${formatTurnaround(service, format)}`;
}
