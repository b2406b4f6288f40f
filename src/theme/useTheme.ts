import {useContext, useMemo} from 'react';
import {ThemeContext} from '../context/ThemeContext';
import type {Theme} from './tokens';

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useStyles<Styles>(
  createStyles: (theme: Theme) => Styles,
): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
