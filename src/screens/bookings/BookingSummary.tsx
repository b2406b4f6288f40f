import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import type {BookingRead} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Column, Row} from '../../components/Layout';
import {Pill} from '../../components/Pill';
import {formatPractitioner} from '../../utils/bookings';
import {getWallClock} from '../../utils/dates';
import {findZoneName, formatTimeRange, joinDetails} from '../../utils/format';
import {DateColumn} from './DateColumn';

const STATUS_APPEARANCES = {
  requested: {tone: 'warning', icon: Hourglass},
  confirmed: {tone: 'success', icon: Check},
  completed: {tone: 'primary', icon: Check},
  cancelled: {tone: 'neutral', icon: X},
  no_show: {tone: 'error', icon: X},
} as const;

export function BookingSummary({booking}: {booking: BookingRead}) {
  const {t} = useTranslation();
  const {start, end, clinic, status, cancelReason} = booking;
  const {date} = getWallClock(start, clinic.timeZone);
  const statusLabel = t(
    cancelReason
      ? `bookings.cancelLabels.${cancelReason}`
      : `bookings.statuses.${status}`,
  );

  return (
    <Row gap={14} align="stretch">
      <DateColumn date={date} />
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
