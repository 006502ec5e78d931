/** Six digits, perhaps written "400 001", that are not part of a longer number. */
const PIN_PATTERN = /(?<!\d)(?=([1-9]\d{2}) ?(\d{3})(?!\d))/g;

/** Lists the possible PINs in `address`, last first, because an address ends with its PIN. */
export function extractPins(address: string): string[] {
  return [...address.matchAll(PIN_PATTERN)].map((match) => match.slice(1).join('')).reverse();
}
