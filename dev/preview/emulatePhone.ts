import { Dimensions } from 'react-native';

// react-native-web marks each outermost Text with `dir`. On a phone, icons do not scale and the
// navigation bar caps its labels.
const SCALED_TEXT_SELECTOR =
  ':is([dir="auto"]:not(input, textarea), input, textarea):not([style*="material-community"], [role="tablist"] *)';

/** Hides what only a browser draws, and enlarges text as a phone's `textScale` setting would. */
export function emulatePhone(textScale: number): void {
  const style = document.createElement('style');
  style.textContent = `
    * { scrollbar-width: none; }
    input:focus, textarea:focus { outline: none; }
    textarea { field-sizing: content; }
    ${SCALED_TEXT_SELECTOR} { zoom: ${textScale}; }
  `;
  document.head.append(style);
  if (textScale === 1) return;

  // react-native-web always reports a `fontScale` of 1, in an object that it replaces on resize.
  const applyFontScale = () => Object.assign(Dimensions.get('window'), { fontScale: textScale });
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
