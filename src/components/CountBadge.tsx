import {StyleSheet, View} from 'react-native';
import {radius, type Theme} from '../theme/tokens';
import {useStyles} from '../theme/useTheme';
import {AppText} from './AppText';

const MAX_SHOWN_COUNT = 99;

export function CountBadge({count}: {count: number}) {
  const styles = useStyles(createStyles);
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <AppText
        bold
        centered
        variant="caption"
        color="onBadge"
        maxFontSizeMultiplier={1.3}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    badge: {
      minWidth: 18,
      paddingHorizontal: 5,
      paddingVertical: 1,
      borderRadius: radius.pill,
      backgroundColor: colors.badge,
    },
  });
