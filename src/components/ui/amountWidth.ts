const DIGIT_WIDTH_EM = 0.64;
const SEPARATOR_WIDTH_EM = 0.27;

/** Returns the width of a formatted amount in Figtree's bold tabular figures, in ems. */
export function getAmountWidthEm(text: string): number {
  const separatorCount = text.replace(/[^,. ]/g, '').length;
  return (text.length - separatorCount) * DIGIT_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM;
}
