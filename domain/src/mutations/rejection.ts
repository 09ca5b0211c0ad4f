import type {MutationErrorCode} from '../types/mutation';
import {
  describeValidationError,
  type ValidationResult,
} from '../validation/fields';

/** Thrown by a handler, and turned into a result by `applyMutation`. */
export class MutationRejection extends Error {
  constructor(
    readonly errorCode: MutationErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function assertValid(fieldName: string, error: ValidationResult): void {
  if (error) {
    throw new MutationRejection(
      'invalid_mutation',
      `${fieldName}: ${describeValidationError(error)}`,
    );
  }
}

/** Validates `value` unless it is absent or `null`. */
export function assertValidIfPresent<Value>(
  fieldName: string,
  value: Value | null | undefined,
  validate: (value: Value) => ValidationResult,
): void {
  if (value !== undefined && value !== null) {
    assertValid(fieldName, validate(value));
  }
}

export function assertUnique(fieldName: string, ids: readonly string[]): void {
  if (new Set(ids).size !== ids.length) {
    throw new MutationRejection(
      'invalid_mutation',
      `${fieldName}: contains a duplicate id`,
    );
  }
}

export function assertPermitted(isPermitted: boolean, action: string): void {
  if (!isPermitted) {
    throw new MutationRejection('forbidden', `The uploader may not ${action}`);
  }
}

export function assertCalculated(
  fieldName: string,
  actual: number,
  expected: number,
): void {
  if (actual !== expected) {
    throw new MutationRejection(
      'total_mismatch',
      `${fieldName} is ${actual}, expected ${expected}`,
    );
  }
}
