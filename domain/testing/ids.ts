export const BRANCH_ID = '00000000-0000-4000-8000-0000000000b1';
export const OWNER_ID = '00000000-0000-4000-8000-0000000000a1';
export const CUSTOMER_ID = '00000000-0000-4000-8000-0000000000c1';
export const SERVICE_ID = '00000000-0000-4000-8000-0000000000d1';

/** 10:00 on 15 September 2026 in Jakarta. */
export const DEFAULT_TIMESTAMP = '2026-09-15T03:00:00.000Z';

function fillWithHexDigits(pattern: string): string {
  return pattern.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}

export function createTestId(): string {
  return fillWithHexDigits('xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx');
}

export function createTestTrackingToken(): string {
  return fillWithHexDigits('x'.repeat(32));
}
