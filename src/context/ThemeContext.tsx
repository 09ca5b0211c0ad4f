import {ThemeProvider as ElementsThemeProvider} from '@rneui/themed';
import {createContext, useContext, type ReactNode} from 'react';
import {themes, type ColorScheme} from '../theme';

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({scheme, children}: ThemeProviderProps) {
  const theme = themes[scheme];
  return (
    <ThemeContext value={theme}>
      <ElementsThemeProvider theme={theme.elementsTheme}>
        {children}
      </ElementsThemeProvider>
    </ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}
