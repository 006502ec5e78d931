import type { TextStyle } from 'react-native';

/** Font family names, each with its bundled file. */
export const FONT_ASSETS = {
  'Figtree-400': require('../../assets/fonts/Figtree_400Regular.ttf') as number,
  'Figtree-500': require('../../assets/fonts/Figtree_500Medium.ttf') as number,
  'Figtree-600': require('../../assets/fonts/Figtree_600SemiBold.ttf') as number,
  'Figtree-700': require('../../assets/fonts/Figtree_700Bold.ttf') as number,
  'NotoSansDevanagari-400':
    require('../../assets/fonts/NotoSansDevanagari_400Regular.ttf') as number,
  'NotoSansDevanagari-500':
    require('../../assets/fonts/NotoSansDevanagari_500Medium.ttf') as number,
  'NotoSansDevanagari-600':
    require('../../assets/fonts/NotoSansDevanagari_600SemiBold.ttf') as number,
  'NotoSansDevanagari-700': require('../../assets/fonts/NotoSansDevanagari_700Bold.ttf') as number,
};

export type FontWeight = 400 | 500 | 600 | 700;

/** `minLineHeightRatio` leaves room for the marks above and below a script's letters. */
const TYPEFACES = {
  latin: { family: 'Figtree', minLineHeightRatio: 1 },
  devanagari: { family: 'NotoSansDevanagari', minLineHeightRatio: 1.55 },
} as const;

export type Script = keyof typeof TYPEFACES;

export function getFontFamily(script: Script, weight: FontWeight): keyof typeof FONT_ASSETS {
  return `${TYPEFACES[script].family}-${weight}`;
}

type TextVariantStyle = TextStyle & { fontSize: number; lineHeight: number };

export function createTypography(script: Script) {
  function createTextStyle(size: number, lineHeight: number, weight: FontWeight): TextVariantStyle {
    return {
      fontFamily: getFontFamily(script, weight),
      fontSize: size,
      lineHeight: Math.max(lineHeight, Math.ceil(size * TYPEFACES[script].minLineHeightRatio)),
    };
  }

  /** Amounts use Figtree's tabular figures in every language. */
  function createAmountStyle(
    size: number,
    lineHeight: number,
    weight: FontWeight,
  ): TextVariantStyle {
    const fontFamily = getFontFamily('latin', weight);
    return { fontFamily, fontSize: size, lineHeight, fontVariant: ['tabular-nums'] };
  }

  return {
    display: createTextStyle(40, 46, 700),
    tabTitle: createTextStyle(26, 32, 700),
    title: createTextStyle(20, 26, 600),
    body: createTextStyle(16, 22, 400),
    bodyStrong: createTextStyle(16, 22, 600),
    label: createTextStyle(14, 20, 600),
    bodySmall: createTextStyle(14, 20, 400),
    caption: createTextStyle(13, 18, 400),
    captionStrong: createTextStyle(13, 18, 600),
    tabLabel: createTextStyle(12, 16, 600),
    amountHero: createAmountStyle(40, 46, 700),
    amountMetric: createAmountStyle(28, 34, 700),
    amountTitle: createAmountStyle(22, 28, 700),
    amount: createAmountStyle(16, 22, 600),
    amountCell: createAmountStyle(13, 18, 400),
    amountCellStrong: createAmountStyle(13, 18, 700),
  };
}

export type Typography = ReturnType<typeof createTypography>;
export type TextVariant = keyof Typography;
