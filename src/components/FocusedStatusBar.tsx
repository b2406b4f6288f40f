import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'react-native';
import {useTheme} from '../theme/useTheme';

/** Matches the status bar to the page background, on a screen without the coloured header. */
export function FocusedStatusBar() {
  const {isDark} = useTheme();
  return useIsFocused() ? (
    <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
  ) : null;
}
