import type {LogEntry} from '../../services/logging/Logger';

/** `code=network_error attemptCount=3` */
export function formatLogDetails({details}: LogEntry): string {
  return Object.entries(details)
    .map(([name, value]) => `${name}=${value}`)
    .join(' ');
}

/** One line for each of `entries`, with UTC timestamps as in the server's log. */
export function formatLog(entries: readonly LogEntry[]): string {
  return entries
    .map(entry =>
      [entry.loggedAt, entry.level, entry.event, formatLogDetails(entry)]
        .join(' ')
        .trim(),
    )
    .join('\n');
}
