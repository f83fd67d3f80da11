import memoize from 'lodash/memoize';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import type { Palette } from '../themes/palettes';
import { ThemeContext, type Theme } from '../themes/theme';

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that yields the style sheet for the current theme. Each sheet is built once. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const getStyles = memoize((colors: Palette) =>
    StyleSheet.create(buildStyles(colors)),
  );
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
