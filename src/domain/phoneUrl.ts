const EXTENSION_SEPARATOR = /ext\.?|x|#|,/i;

/** A comma makes the dialer pause before it sends the extension. */
export function createPhoneUrl(phone: string): string {
  const parts = phone
    .split(EXTENSION_SEPARATOR)
    .map((part) => part.replace(/[^\d+]/g, ''));
  return `tel:${parts.filter(Boolean).join(',')}`;
}
