import axios from 'axios';
import type {HttpTransport} from '../../adapters/httpTransport/HttpTransport';

const HEALTH_TIMEOUT_MS = 10_000;
const ADDRESS_PATTERN =
  /^(https?:\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?(?::\d{1,5})?)((?:\/[\w.~-]+)*)\/*$/i;

/** Returns an address with a scheme and no trailing slash, or `null` for invalid text. */
export function parseServerAddress(text: string): string | null {
  const match = ADDRESS_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, scheme = 'https://', host, path] = match;
  return `${scheme}${host}`.toLowerCase() + path;
}

/** False for any failure, and for a captive portal's HTML page. */
export async function isServerHealthy(
  transport: HttpTransport,
  address: string,
): Promise<boolean> {
  try {
    const {data} = await axios.get<{status?: string} | undefined>(
      `${address}/health`,
      {adapter: transport, timeout: HEALTH_TIMEOUT_MS},
    );
    return data?.status === 'ok';
  } catch {
    return false;
  }
}
