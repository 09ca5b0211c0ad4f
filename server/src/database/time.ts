import {sql} from 'kysely';

// Expiry uses the database's clock, which all server instances share.

export const NOW = sql<string>`now()`;

/** `interval` is in PostgreSQL's syntax, such as `15 minutes`. */
export function getTimeAfter(interval: string) {
  return sql<string>`now() + ${interval}::interval`;
}
