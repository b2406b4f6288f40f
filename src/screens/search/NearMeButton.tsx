import Navigation from 'lucide-react-native/icons/navigation';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {radius, type Theme} from '../../theme/tokens';
import {useStyles, useTheme} from '../../theme/useTheme';

type Props = {isActive: boolean; isLocating: boolean; onPress(): void};

export function NearMeButton({isActive, isLocating, onPress}: Props) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const color = isActive ? 'linkText' : 'onHeader';
  return (
    <Touchable
      role="switch"
      aria-checked={isActive}
      aria-busy={isLocating}
      disabled={isLocating}
      hitSlop={6}
      onPress={onPress}
      style={[styles.button, isActive && styles.active]}>
      {isLocating ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon icon={Navigation} size={15} color={color} filled={isActive} />
      )}
      <AppText bold variant="secondary" color={color}>
        {t('search.nearMe')}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 12,
      paddingVertical: 7,
      borderRadius: radius.pill,
      backgroundColor: colors.headerInset,
    },
    active: {backgroundColor: colors.card},
  });
