import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN, type Theme} from '../theme/tokens';
import {useStyles} from '../theme/useTheme';
import {BottomBar} from './BottomBar';
import {ScreenHeader} from './ScreenHeader';

type Props = {
  /** The title of the standard header. Omit it to pass a `header` of the screen's own. */
  title?: string;
  header?: ReactNode;
  /** The main action, which stays above the safe area and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The frame of every screen above the tabs. */
export function Screen({title, header, footer, children}: Props) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      {title === undefined ? header : <ScreenHeader title={title} />}
      <View style={styles.content}>{children}</View>
      <KeyboardStickyView
        offset={{opened: insets.bottom}}
        style={[
          Boolean(footer) && styles.footerBackground,
          {paddingBottom: insets.bottom},
        ]}>
        <BottomBar>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </BottomBar>
      </KeyboardStickyView>
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
    content: {flex: 1},
    footerBackground: {backgroundColor: colors.card},
    footer: {
      gap: 8,
      paddingHorizontal: SCREEN_MARGIN,
      paddingVertical: 12,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
