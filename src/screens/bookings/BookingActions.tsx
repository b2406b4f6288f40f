import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {BookingRead} from '../../api/generated';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Row} from '../../components/Layout';
import {useCancelBooking} from '../../hooks/bookings';
import {buildPickerParams} from '../../utils/bookings';
import {getWallClock} from '../../utils/dates';
import {formatDateTime} from '../../utils/format';
import {showToast} from '../../utils/toasts';

export function BookingActions({booking}: {booking: BookingRead}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const cancelBooking = useCancelBooking(booking.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSlotPicker() {
    navigation.navigate('SlotPicker', {
      ...buildPickerParams(booking),
      date: getWallClock(booking.start, booking.clinic.timeZone).date,
      replacedBooking: booking,
    });
  }

  async function confirmCancellation() {
    await cancelBooking.submit(undefined, {
      onSuccess: () =>
        showToast({type: 'success', title: t('bookings.cancel.done')}),
    });
    setIsSheetOpen(false);
  }

  return (
    <>
      <Row gap={12} align="stretch">
        <Button
          fill
          requiresConnection
          variant="destructiveSecondary"
          label={t('bookings.detail.cancel')}
          onPress={() => setIsSheetOpen(true)}
        />
        <Button
          fill
          requiresConnection
          label={t('bookings.detail.change')}
          onPress={openSlotPicker}
        />
      </Row>
      <ConfirmSheet
        visible={isSheetOpen}
        title={t('bookings.cancel.title')}
        message={t(
          booking.couponId
            ? 'bookings.cancel.messageWithCoupon'
            : 'bookings.cancel.message',
          {
            dateTime: formatDateTime(booking.start, booking.clinic.timeZone),
          },
        )}
        confirmLabel={t('bookings.cancel.confirm')}
        dismissLabel={t('bookings.cancel.keep')}
        isPending={cancelBooking.isPending}
        onConfirm={confirmCancellation}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
