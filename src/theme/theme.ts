import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from './colors';
import { createTypography, type Script, type Typography } from './typography';

export interface Theme {
  scheme: ColorScheme;
  script: Script;
  colors: Colors;
  typography: Typography;
  /** The system's text size, as a multiple of the default. */
  fontScale: number;
}

export function createTheme(scheme: ColorScheme, script: Script, fontScale = 1): Theme {
  const typography = createTypography(script);
  return { scheme, script, colors: COLORS[scheme], typography, fontScale };
}

export const ThemeContext = createContext(createTheme('light', 'latin'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet that is built once for each theme. */
export function createStylesHook<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (theme: Theme) => T,
): () => T {
  const stylesByTheme = new WeakMap<Theme, T>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
