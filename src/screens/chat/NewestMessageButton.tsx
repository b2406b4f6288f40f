import ArrowDown from 'lucide-react-native/icons/arrow-down';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CountBadge} from '../../components/CountBadge';
import {IconButton} from '../../components/IconButton';
import {SCREEN_MARGIN, type Theme} from '../../theme/tokens';
import {useStyles} from '../../theme/useTheme';
import {joinDetails} from '../../utils/format';

type Props = {unreadCount: number; onPress(): void};

export function NewestMessageButton({unreadCount, onPress}: Props) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <IconButton
        icon={ArrowDown}
        color="linkText"
        background="card"
        label={joinDetails(
          t('chat.showNewest'),
          unreadCount > 0 && t('common.unreadCount', {count: unreadCount}),
        )}
        onPress={onPress}
        style={styles.button}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={unreadCount} />
      </View>
    </View>
  );
}

const createStyles = ({shadows}: Theme) =>
  StyleSheet.create({
    container: {position: 'absolute', right: SCREEN_MARGIN, bottom: 12},
    button: {boxShadow: shadows.overlay},
    badge: {position: 'absolute', top: -6, right: -4, pointerEvents: 'none'},
  });
