import {createContext, type ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {darkTheme, lightTheme, type Theme} from '../theme/tokens';

export const ThemeContext = createContext<Theme>(lightTheme);

/** Follows the system's light or dark appearance. */
export function ThemeProvider({children}: {children: ReactNode}) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
