import {normalizeSearchText} from '@kilau/domain';

import type {CustomerEntry} from './customerEntry';

/**
 * Matches part of a name, or part of a phone number in any format once
 * `searchText` has `minDigitCount` digits.
 */
export function createCustomerMatcher(
  searchText: string,
  minDigitCount: number,
): (entry: CustomerEntry) => boolean {
  const name = normalizeSearchText(searchText);
  const digits = searchText.replace(/[\s().+-]/g, '');
  if (digits.length < minDigitCount || !/^\d+$/.test(digits)) {
    return entry => entry.normalizedName.includes(name);
  }
  // A leading 0 is either the trunk prefix or a digit inside the number.
  const internationalPrefix = digits.startsWith('0')
    ? `62${digits.slice(1)}`
    : null;
  return ({customer: {phone}, normalizedName}) =>
    (phone !== null &&
      (phone.includes(digits) ||
        (internationalPrefix !== null &&
          phone.startsWith(internationalPrefix)))) ||
    normalizedName.includes(name);
}
