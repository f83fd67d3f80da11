import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useStoreSelector } from '../../redux/hooks';
import { selectPreferences } from '../../redux/selectors';
import { ThemeContext, THEMES } from '../../themes/theme';

export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const preference = useStoreSelector(state => selectPreferences(state).theme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = THEMES[preference === 'system' ? systemScheme : preference];
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.statusBarStyle} />
      {children}
    </ThemeContext>
  );
}
