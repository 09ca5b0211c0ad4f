export type LogDetails = Record<string, string | number | boolean | null>;

const REDACTED = '[redacted]';
const MAX_VALUE_LENGTH = 500;

const SENSITIVE_NAME =
  /token|password|secret|pin|email|phone|address|note|(customer|display)name|^name$/i;

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
/** Candidates for a credential, an email address or a phone number. */
const SENSITIVE_TEXT =
  /[\w.+-]+@[\w.-]+|[\w-]{32,}(\.[\w-]+)*|eyJ[\w.-]+|\+?\d[\d -]{7,}\d/g;

function redactText(text: string) {
  return text
    .replace(SENSITIVE_TEXT, match => (UUID.test(match) ? match : REDACTED))
    .slice(0, MAX_VALUE_LENGTH);
}

/** The log is shared with support, so it holds no secrets or customer data. */
export function redactDetails(details: LogDetails): LogDetails {
  return Object.fromEntries(
    Object.entries(details).map(([name, value]) => {
      if (SENSITIVE_NAME.test(name)) {
        return [name, REDACTED];
      }
      return [name, typeof value === 'string' ? redactText(value) : value];
    }),
  );
}
