import {useTranslation} from 'react-i18next';
import type {BookingRead} from '../../api/generated';
import {Notice} from '../../components/Notice';
import {formatDateTime} from '../../utils/format';

export function ReplacementNotice({
  booking,
  autoConfirm,
}: {
  booking: BookingRead;
  autoConfirm: boolean;
}) {
  const {t} = useTranslation();
  const dateTime = formatDateTime(booking.start, booking.clinic.timeZone);
  return booking.status === 'confirmed' && !autoConfirm ? (
    <Notice
      tone="warning"
      message={t('booking.confirm.givesUpConfirmed', {dateTime})}
    />
  ) : (
    <Notice message={t('booking.confirm.replaces', {dateTime})} />
  );
}
