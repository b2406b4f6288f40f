import {useTranslation} from 'react-i18next';
import type {BookingRead} from '../../api/generated';
import {Notice} from '../../components/Notice';
import {useBooking} from '../../hooks/bookings';
import {formatDateTime} from '../../utils/format';

export function ReplacementNotice({
  booking,
  autoConfirm,
}: {
  booking: BookingRead;
  autoConfirm: boolean;
}) {
  const {t} = useTranslation();
  // The clinic may have confirmed the request since the picker opened.
  const {status} = useBooking(booking.id).data ?? booking;
  const dateTime = formatDateTime(booking.start, booking.clinic.timeZone);
  return status === 'confirmed' && !autoConfirm ? (
    <Notice
      tone="warning"
      message={t('booking.confirm.givesUpConfirmed', {dateTime})}
    />
  ) : (
    <Notice message={t('booking.confirm.replaces', {dateTime})} />
  );
}
