import {formatPhoneNumber} from '@kilau/domain';

/** Always has a separator, or Excel would read a CSV field as a number. */
export function formatPhoneCell(phone: string | null | undefined): string {
  return phone
    ? formatPhoneNumber(phone).replace(/^(\d+)(\d{4})$/, '$1-$2')
    : '';
}
