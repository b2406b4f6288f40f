import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {BookingRead} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Column, Row} from '../../components/Layout';
import {Pill} from '../../components/Pill';
import type {Theme} from '../../theme/tokens';
import {useStyles} from '../../theme/useTheme';
import {formatPractitioner} from '../../utils/bookings';
import {getWallClock} from '../../utils/dates';
import {
  findZoneName,
  formatDatePart,
  formatTimeRange,
  joinDetails,
} from '../../utils/format';

const STATUS_APPEARANCES = {
  requested: {tone: 'warning', icon: Hourglass},
  confirmed: {tone: 'success', icon: Check},
  completed: {tone: 'primary', icon: Check},
  cancelled: {tone: 'neutral', icon: X},
  no_show: {tone: 'error', icon: X},
} as const;

export function BookingSummary({booking}: {booking: BookingRead}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {start, end, clinic, status, cancelReason} = booking;
  const {date} = getWallClock(start, clinic.timeZone);
  const statusLabel = t(
    cancelReason
      ? `bookings.cancelLabels.${cancelReason}`
      : `bookings.statuses.${status}`,
  );

  return (
    <Row gap={14} align="stretch">
      <Column align="center" justify="center" style={styles.dateColumn}>
        <AppText bold variant="caption" color="linkText">
          {formatDatePart(date, 'shortMonth').toUpperCase()}
        </AppText>
        <AppText variant="title">{formatDatePart(date, 'dayOfMonth')}</AppText>
        <AppText variant="caption" color="textMuted">
          {formatDatePart(date, 'weekday')}
        </AppText>
      </Column>
      <Column fill>
        <Row wrap gap={4} justify="space-between">
          <AppText variant="heading">
            {formatTimeRange(start, end, clinic.timeZone)}
          </AppText>
          <Pill label={statusLabel} {...STATUS_APPEARANCES[status]} />
        </Row>
        <AppText bold>{clinic.name}</AppText>
        <AppText variant="secondary" color="textMuted">
          {joinDetails(
            booking.menuName,
            formatPractitioner(booking),
            findZoneName(start, clinic.timeZone),
          )}
        </AppText>
      </Column>
    </Row>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    dateColumn: {
      minWidth: 56,
      paddingRight: 14,
      borderRightWidth: 1,
      borderRightColor: colors.border,
    },
  });
