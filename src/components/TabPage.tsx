import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  MIN_TOUCH_SIZE,
  radius,
  SCREEN_MARGIN,
  type Theme,
} from '../theme/tokens';
import {useStyles} from '../theme/useTheme';
import {AppText} from './AppText';
import {Row} from './Layout';

type Props = {
  title: string;
  headerAction?: ReactNode;
  headerContent?: ReactNode;
  children: ReactNode;
};

/** The frame of the six tab screens. */
export function TabPage({title, headerAction, headerContent, children}: Props) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      <View style={[styles.header, {paddingTop: insets.top + 4}]}>
        <Row justify="space-between" style={styles.titleRow}>
          <AppText role="heading" variant="title" color="onHeader">
            {title}
          </AppText>
          {headerAction}
        </Row>
        {headerContent}
      </View>
      {children}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    page: {flex: 1, backgroundColor: colors.background},
    header: {
      gap: 6,
      paddingHorizontal: SCREEN_MARGIN,
      paddingBottom: 16,
      borderBottomLeftRadius: radius.sheet,
      borderBottomRightRadius: radius.sheet,
      backgroundColor: colors.header,
    },
    titleRow: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 4},
  });
