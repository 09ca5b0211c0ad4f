import type {Language} from '../types/enums';
import {formatInteger} from './numbers';

function groupDigits(text: string, language: Language): string {
  const digits = text.replace(/\D/g, '').slice(0, 15);
  return digits === '' ? '' : formatInteger(Number(digits), language);
}

/**
 * Keeps an amount grouped in thousands while digits are added or deleted at its
 * end. Any other edit stays as typed, so `17.5` is never turned into 175.
 */
export function groupTypedAmount(
  previousText: string,
  text: string,
  language: Language,
): string {
  const isDigitAdded = text.slice(0, -1) === previousText && /\d$/.test(text);
  const isLastDeleted = text === previousText.slice(0, -1);
  const wasGrouped = previousText === groupDigits(previousText, language);
  return wasGrouped && (isDigitAdded || isLastDeleted)
    ? groupDigits(text, language)
    : text;
}
