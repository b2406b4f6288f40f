import Hourglass from 'lucide-react-native/icons/hourglass';
import Zap from 'lucide-react-native/icons/zap';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {getErrorCode} from '../../api/errors';
import type {BookingRead} from '../../api/generated';
import {Button} from '../../components/Button';
import {IconLabel} from '../../components/IconLabel';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {TextField} from '../../components/TextField';
import {useSubmitBooking} from '../../hooks/bookings';
import {useClinic} from '../../hooks/clinics';
import {useDraft} from '../../hooks/useDraft';
import {useForm} from '../../hooks/useForm';
import type {ScreenProps} from '../../navigation/routes';
import {formatBookingResult} from '../../utils/bookings';
import {computeDiscountYen} from '../../utils/coupons';
import {getErrorMessage} from '../../utils/errorMessages';
import {formatDateTime} from '../../utils/format';
import {showToast} from '../../utils/toasts';
import {validateLength} from '../../utils/validation';
import {ChoiceSummary} from './ChoiceSummary';
import {PriceCard} from './PriceCard';
import {ReplacementNotice} from './ReplacementNotice';
import {useCouponChoice} from './useCouponChoice';

const MAX_NOTE_LENGTH = 500;

function showRefusalToast(error: unknown, message?: string): void {
  showToast({type: 'warning', title: getErrorMessage(error), message});
}

export function BookingConfirmScreen({
  navigation,
  route,
}: ScreenProps<'BookingConfirm'>) {
  const {clinic, slot, staffPreference, replacedBooking} = route.params;
  const {t} = useTranslation();
  const submitBooking = useSubmitBooking();
  const clinicQuery = useClinic(clinic.id);
  // The clinic may have changed the price since the picker showed it.
  const menu =
    clinicQuery.data?.menus.find(({id}) => id === route.params.menu.id) ??
    route.params.menu;
  const couponChoice = useCouponChoice(route.params);
  const {coupon} = couponChoice;
  const totalYen =
    menu.priceYen - (coupon ? computeDiscountYen(coupon, menu.priceYen) : 0);
  // One key for every attempt on this screen: a retry after a lost response cannot book twice.
  const [idempotencyKey] = useState(() => createUuid());
  const {draft, saveDraft, deleteDraft} = useDraft<string>(
    `bookingNote/${replacedBooking?.id ?? clinic.id}`,
  );
  const form = useForm({
    initialValues: {note: draft ?? replacedBooking?.note ?? ''},
    validateValues: ({note}) => ({note: validateLength(note, MAX_NOTE_LENGTH)}),
  });
  const noteField = form.getFieldProps('note');

  function changeNote(note: string) {
    noteField.onChange(note);
    saveDraft(note);
  }

  function deleteDrafts() {
    deleteDraft();
    couponChoice.deleteDraft();
  }

  function showResultToast(booking: BookingRead) {
    deleteDrafts();
    showToast({
      type: 'success',
      title: formatBookingResult(booking),
      message: formatDateTime(booking.start, clinic.timeZone),
    });
  }

  function showResultScreen(booking: BookingRead) {
    deleteDrafts();
    navigation.popTo('Home', {screen: 'Bookings'});
    navigation.navigate('BookingResult', {booking});
  }

  function handleRefusal(error: unknown): boolean {
    switch (getErrorCode(error)) {
      case 'slot_taken':
      case 'slot_too_soon':
      case 'menu_unavailable':
      case 'booking_overlap':
        showRefusalToast(error, t('booking.confirm.chooseAnother'));
        navigation.goBack();
        return true;
      case 'price_changed':
      case 'coupon_unavailable':
        showRefusalToast(error, t('booking.confirm.checkPrice'));
        clinicQuery.refetch();
        couponChoice.query.refetch();
        return true;
      case 'idempotency_key_reused':
      case 'booking_started':
      case 'booking_status_conflict':
        showRefusalToast(error);
        navigation.popTo('Home', {screen: 'Bookings'});
        return true;
      default:
        return form.showServerError(error);
    }
  }

  function submitForm() {
    if (form.validateForm()) {
      const body = {
        slotId: slot.id,
        expectedStart: slot.start,
        menuId: menu.id,
        couponId: coupon?.id ?? null,
        expectedTotalYen: totalYen,
        staffPreference,
        note: form.values.note,
      };
      submitBooking.submit(
        {body, idempotencyKey, replacedBookingId: replacedBooking?.id},
        {
          onSuccess: showResultScreen,
          onSuccessAfterUnmount: showResultToast,
          onError: handleRefusal,
        },
      );
    }
  }

  const createLabel = t(
    clinic.autoConfirm ? 'booking.confirm.book' : 'booking.confirm.request',
  );
  return (
    <Screen
      title={t(
        replacedBooking
          ? 'booking.confirm.changeTitle'
          : 'booking.confirm.title',
      )}
      footer={
        <Button
          requiresConnection
          label={replacedBooking ? t('booking.confirm.change') : createLabel}
          disabled={couponChoice.isSelectionLoading}
          isPending={submitBooking.isPending}
          onPress={submitForm}
        />
      }>
      <ScrollContent rejectionCount={form.rejectionCount}>
        {replacedBooking && (
          <ReplacementNotice
            booking={replacedBooking}
            autoConfirm={clinic.autoConfirm}
          />
        )}
        <ChoiceSummary choice={{...route.params, menu}} />
        <PriceCard
          priceYen={menu.priceYen}
          totalYen={totalYen}
          couponChoice={couponChoice}
        />
        <TextField
          {...noteField}
          multiline
          label={t('booking.confirm.note')}
          placeholder={t('booking.confirm.notePlaceholder')}
          characterLimit={MAX_NOTE_LENGTH}
          onChange={changeNote}
        />
        <IconLabel icon={clinic.autoConfirm ? Zap : Hourglass}>
          {t(
            clinic.autoConfirm
              ? 'booking.confirm.autoConfirm'
              : 'booking.confirm.manualConfirm',
          )}
        </IconLabel>
      </ScrollContent>
    </Screen>
  );
}
