import type { Theme as NavigationTheme } from '@react-navigation/native';
import type { Theme } from '../themes/theme';
import { FONTS } from '../themes/typography';

export function createNavigationTheme({
  colorScheme,
  colors,
}: Theme): NavigationTheme {
  return {
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
    // Each weight is its own family. With a bold `fontWeight`, Android falls back to the system font.
    fonts: {
      regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONTS.medium, fontWeight: 'normal' },
      bold: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: FONTS.bold, fontWeight: 'normal' },
    },
  };
}
