import {MUTATION_ERROR_CODES} from '@kilau/domain';

/** Every `code` that the API returns. The app has a translation for each. */
export const ERROR_CODES = [
  ...MUTATION_ERROR_CODES,
  'invalid_request',
  'payload_too_large',
  'not_found',
  'unauthorized',
  'membership_required',
  'rate_limited',
  'too_many_attempts',
  'internal_error',
  'service_unavailable',
  'invalid_credentials',
  'wrong_password',
  'email_taken',
  'invalid_reset_code',
  'mail_unavailable',
  'already_member',
  'invite_expired',
  'invite_not_found',
  'member_not_found',
  'account_deleted',
  'last_owner',
  'last_active_branch',
  'branch_inactive',
  'customer_has_orders',
  'import_file_too_large',
  'import_too_many_rows',
  'import_file_unreadable',
  'import_file_empty',
  'import_name_column_missing',
  'import_price_column_missing',
  'import_unit_column_missing',
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

/** An expected failure, sent to the client as `{statusCode, code, message}`. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}
