import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Column} from '../../components/Layout';
import type {Theme} from '../../theme/tokens';
import {useStyles} from '../../theme/useTheme';
import type {LocalDate} from '../../utils/dates';
import {formatDatePart} from '../../utils/format';

export function DateColumn({date}: {date: LocalDate}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Column align="center" justify="center" style={styles.column}>
      <AppText bold variant="caption" color="linkText">
        {formatDatePart(date, 'shortMonth').toUpperCase()}
      </AppText>
      <AppText variant="title">{formatDatePart(date, 'dayOfMonth')}</AppText>
      <AppText variant="caption" color="textMuted">
        {t('bookings.weekday', {weekday: formatDatePart(date, 'weekday')})}
      </AppText>
    </Column>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    column: {
      minWidth: 56,
      paddingRight: 14,
      borderRightWidth: 1,
      borderRightColor: colors.border,
    },
  });
