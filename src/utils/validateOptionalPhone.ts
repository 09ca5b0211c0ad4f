import {normalizePhoneNumber, validatePhoneNumber} from '@kilau/domain';

export function validateOptionalPhone(text: string) {
  return text.trim() === ''
    ? null
    : validatePhoneNumber(normalizePhoneNumber(text));
}
