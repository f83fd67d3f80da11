import { createContext } from 'react';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';

export interface Theme {
  colorScheme: 'dark' | 'light';
  statusBarStyle: 'light-content' | 'dark-content';
  colors: Palette;
}

export const THEMES: Record<Theme['colorScheme'], Theme> = {
  dark: {
    colorScheme: 'dark',
    statusBarStyle: 'light-content',
    colors: DARK_PALETTE,
  },
  light: {
    colorScheme: 'light',
    statusBarStyle: 'dark-content',
    colors: LIGHT_PALETTE,
  },
};

export const ThemeContext = createContext(THEMES.dark);
