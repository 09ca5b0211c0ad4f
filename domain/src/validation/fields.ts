import {isValidDate} from '../dates';
import {LIMITS} from '../limits';
import {hasAtMostDecimals} from '../money/arithmetic';
import {isNormalizedPhoneNumber} from '../text/phone';
import type {Unit} from '../types/enums';
import type {Discount} from '../types/order';

export const VALIDATION_ERROR_CODES = [
  'required',
  'too_long',
  'too_many',
  'invalid_characters',
  'invalid_amount',
  'amount_out_of_range',
  'integer_out_of_range',
  'invalid_weight',
  'invalid_area',
  'invalid_dimension',
  'invalid_percent',
  'invalid_rounding_multiple',
  'invalid_phone',
  'invalid_date',
  'invalid_email',
  'password_too_short',
] as const;
export type ValidationErrorCode = (typeof VALIDATION_ERROR_CODES)[number];

/** `min` and `max` are the inclusive limits that the value broke. */
export interface ValidationError {
  code: ValidationErrorCode;
  min?: number;
  max?: number;
}

// Each validator returns `null` for a valid value. Numeric validators accept the
// `null` that the parsers return for unreadable text, and report it as an error.
export type ValidationResult = ValidationError | null;

// PostgreSQL stores neither U+0000 nor half of a surrogate pair.
function isStorableText(text: string): boolean {
  const withoutPairs = text.replace(/[\ud800-\udbff][\udc00-\udfff]/g, '');
  return !text.includes('\0') && !/[\ud800-\udfff]/.test(withoutPairs);
}

export function validateText(
  text: string,
  maxLength: number,
): ValidationResult {
  if (text.length > maxLength) {
    return {code: 'too_long', max: maxLength};
  }
  return isStorableText(text) ? null : {code: 'invalid_characters'};
}

export function validateRequiredText(
  text: string,
  maxLength: number,
): ValidationResult {
  return text.trim() === ''
    ? {code: 'required'}
    : validateText(text, maxLength);
}

export const validateName = (text: string) =>
  validateRequiredText(text, LIMITS.nameLength);
export const validateAddress = (text: string) =>
  validateText(text, LIMITS.addressLength);
export const validateNote = (text: string) =>
  validateText(text, LIMITS.noteLength);
export const validateReason = (text: string) =>
  validateRequiredText(text, LIMITS.noteLength);
export const validateLabel = (text: string) =>
  validateText(text, LIMITS.labelLength);
export const validateTemplateBody = (text: string) =>
  validateRequiredText(text, LIMITS.templateLength);

export function validateEmail(text: string): ValidationResult {
  const isWellFormed = () =>
    /^[^\s@,;<>"]+@[^\s@.,;<>"]+(\.[^\s@.,;<>"]+)+$/.test(text.trim());
  return (
    validateRequiredText(text, LIMITS.emailLength) ??
    (isWellFormed() ? null : {code: 'invalid_email'})
  );
}

export function validatePassword(text: string): ValidationResult {
  return text.length < LIMITS.passwordMinLength
    ? {code: 'password_too_short', min: LIMITS.passwordMinLength}
    : validateText(text, LIMITS.passwordMaxLength);
}

/** Validates the result of `normalizePhoneNumber`. */
export function validatePhoneNumber(digits: string | null): ValidationResult {
  return digits !== null && isNormalizedPhoneNumber(digits)
    ? null
    : {code: 'invalid_phone'};
}

export function validateDate(text: string): ValidationResult {
  return isValidDate(text) ? null : {code: 'invalid_date'};
}

export function validateCount(count: number, max: number): ValidationResult {
  return count > max ? {code: 'too_many', max} : null;
}

function isInRange(
  value: number | null,
  min: number,
  max: number,
  decimalCount: number,
): boolean {
  return (
    value !== null &&
    value >= min &&
    value <= max &&
    hasAtMostDecimals(value, decimalCount)
  );
}

export function validateInteger(
  value: number | null,
  min: number,
  max: number,
): ValidationResult {
  return isInRange(value, min, max, 0)
    ? null
    : {code: 'integer_out_of_range', min, max};
}

export function validateAmount(
  amount: number | null,
  min = 0,
  max: number = LIMITS.amount,
): ValidationResult {
  if (amount === null || !Number.isInteger(amount)) {
    return {code: 'invalid_amount'};
  }
  return isInRange(amount, min, max, 0)
    ? null
    : {code: 'amount_out_of_range', min, max};
}

export const validatePositiveAmount = (amount: number | null) =>
  validateAmount(amount, 1);
export const validateUnitPrice = (amount: number | null) =>
  validateAmount(amount, 0, LIMITS.unitPrice);
export const validatePieceCount = (count: number | null) =>
  validateInteger(count, 1, LIMITS.pieceCount);
export const validateEstimatedDays = (count: number | null) =>
  validateInteger(count, 0, LIMITS.estimatedDays);
export const validateTurnaroundHours = (count: number | null) =>
  validateInteger(count, 1, LIMITS.turnaroundHours);

export function validateQuantity(
  quantity: number | null,
  unit: Unit,
): ValidationResult {
  switch (unit) {
    case 'item':
      return validateInteger(quantity, 1, LIMITS.itemCount);
    case 'kg':
      return isInRange(quantity, 0.1, LIMITS.weightKilograms, 1)
        ? null
        : {code: 'invalid_weight', min: 0.1, max: LIMITS.weightKilograms};
    case 'm2':
      return isInRange(quantity, 0.01, LIMITS.dimensionMetres ** 2, 2)
        ? null
        : {code: 'invalid_area', min: 0.01, max: LIMITS.dimensionMetres ** 2};
  }
}

export function validateDimension(metres: number | null): ValidationResult {
  return isInRange(metres, 0.1, LIMITS.dimensionMetres, 2)
    ? null
    : {code: 'invalid_dimension', min: 0.1, max: LIMITS.dimensionMetres};
}

export function validateDiscount(
  type: Discount['type'],
  value: number | null,
): ValidationResult {
  if (type === 'amount') {
    return validateAmount(value);
  }
  return isInRange(value, 0, 100, 2)
    ? null
    : {code: 'invalid_percent', min: 0, max: 100};
}

export function validateRoundingMultiple(
  multiple: number | null,
): ValidationResult {
  const {
    roundingMultipleMin: min,
    roundingMultipleMax: max,
    roundingMultipleStep: step,
  } = LIMITS;
  return multiple !== null &&
    isInRange(multiple, min, max, 0) &&
    multiple % step === 0
    ? null
    : {code: 'invalid_rounding_multiple', min, max};
}

/** Technical English for API error messages. The app translates `code` itself. */
export function describeValidationError({
  code,
  min,
  max,
}: ValidationError): string {
  const limits = [
    min !== undefined && `min ${min}`,
    max !== undefined && `max ${max}`,
  ].filter(Boolean);
  return limits.length === 0 ? code : `${code} (${limits.join(', ')})`;
}
