import type { FileSystem } from '@/services';
import { FONT_ASSETS, getFontFamily, type FontWeight, type Script } from '@/theme';

const EMBEDDED_WEIGHTS: readonly FontWeight[] = [400, 700];

/** In fallback order. The Latin typeface draws the digits and the rupee sign in every language. */
const SCRIPT_PATTERNS: readonly { script: Script; pattern: RegExp }[] = [
  { script: 'latin', pattern: /[\dA-Za-z₹]/ },
  { script: 'devanagari', pattern: /[\u0900-\u097F]/ },
];

/** Returns CSS that embeds the bundled typeface of each script that `text` uses. */
export async function loadFontStyles(fileSystem: FileSystem, text: string): Promise<string> {
  async function loadFontFace(script: Script, weight: FontWeight): Promise<string> {
    const base64 = await fileSystem.readAssetBase64(FONT_ASSETS[getFontFamily(script, weight)]);
    return `@font-face { font-family: ${script}; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`;
  }

  const scripts = SCRIPT_PATTERNS.filter(({ pattern }) => pattern.test(text)).map(
    ({ script }) => script,
  );
  const fontFaces = await Promise.all(
    scripts.flatMap((script) => EMBEDDED_WEIGHTS.map((weight) => loadFontFace(script, weight))),
  );
  return `${fontFaces.join('\n')}\nhtml { font-family: ${scripts.join(', ')}, sans-serif; }`;
}
