import {useNavigation} from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import {useTranslation} from 'react-i18next';
import type {BookingRead} from '../../api/generated';
import {Notice} from '../../components/Notice';
import {useBookingLists} from '../../hooks/bookings';
import {useNow} from '../../hooks/useNow';
import {formatDateTime, joinDetails} from '../../utils/format';

function isRebooked(declined: BookingRead, upcoming: BookingRead[]): boolean {
  return upcoming.some(
    ({clinicId, createdAt}) =>
      clinicId === declined.clinicId &&
      Date.parse(createdAt) > Date.parse(declined.updatedAt),
  );
}

/** A declined booking moves to the past list, where a patient who still expects it would not look. */
export function DeclinedBookings() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const {upcoming, past} = useBookingLists();
  const declinedBookings = (past.data ?? []).filter(
    booking =>
      booking.cancelReason === 'clinic' &&
      Date.parse(booking.start) > now &&
      !isRebooked(booking, upcoming.data ?? []),
  );

  return declinedBookings.map(({id, start, clinic}) => (
    <Notice
      key={id}
      tone="error"
      icon={CalendarX}
      message={[
        t('bookings.declined'),
        joinDetails(formatDateTime(start, clinic.timeZone), clinic.name),
      ].join('\n')}
      onPress={() => navigation.navigate('BookingDetail', {bookingId: id})}
    />
  ));
}
