/** Also the app's deep link, so that the phone's own camera opens the confirmation. */
const QR_PREFIX = 'klaijai://link/';

export function buildLinkQr(code: string): string {
  return QR_PREFIX + code;
}

/** Returns the code in a scanned QR, or null if the QR is not one of ours. */
export function parseLinkQr(text: string): string | null {
  return text.startsWith(QR_PREFIX) ? text.slice(QR_PREFIX.length) : null;
}
