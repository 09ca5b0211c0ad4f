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
  const internationalPrefix = digits.replace(/^0/, '62');
  return ({customer: {phone}, normalizedName}) =>
    (phone !== null &&
      (phone.startsWith(internationalPrefix) || phone.includes(digits))) ||
    normalizedName.includes(name);
}
