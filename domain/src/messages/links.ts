export function getTrackingLink(
  serverAddress: string,
  trackingToken: string,
): string {
  return `${serverAddress.replace(/\/+$/, '')}/t/${trackingToken}`;
}

/** Extracts the token from a scanned tracking link, whatever its server. */
export function parseTrackingToken(text: string): string | null {
  return /\/t\/([0-9a-f]{32})$/.exec(text.trim())?.[1] ?? null;
}

export function getWhatsAppLink(phone: string, text: string): string {
  return `https://wa.me/${phone}?text=${encodeURIComponent(text)}`;
}
