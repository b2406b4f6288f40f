import Hourglass from 'lucide-react-native/icons/hourglass';
import Zap from 'lucide-react-native/icons/zap';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {getErrorCode} from '../../api/errors';
import type {BookingRead} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconLabel} from '../../components/IconLabel';
import {Row} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {TextField} from '../../components/TextField';
import {useSubmitBooking} from '../../hooks/bookings';
import {useDraft} from '../../hooks/useDraft';
import {useForm} from '../../hooks/useForm';
import type {ScreenProps} from '../../navigation/routes';
import {getErrorMessage} from '../../utils/errorMessages';
import {formatDateTime, formatYen} from '../../utils/format';
import {showToast} from '../../utils/toasts';
import {validateLength} from '../../utils/validation';
import {ChoiceSummary} from './ChoiceSummary';

const MAX_NOTE_LENGTH = 500;

function ReplacementNotice({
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

export function BookingConfirmScreen({
  navigation,
  route,
}: ScreenProps<'BookingConfirm'>) {
  const {clinic, menu, slot, staffPreference, replacedBooking} = route.params;
  const {t} = useTranslation();
  const submitBooking = useSubmitBooking();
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

  function showResult(booking: BookingRead) {
    deleteDraft();
    navigation.popTo('Home', {screen: 'Bookings'});
    navigation.navigate('BookingResult', {booking});
  }

  function handleRefusal(error: unknown): boolean {
    switch (getErrorCode(error)) {
      case 'slot_taken':
      case 'slot_too_soon':
      case 'menu_unavailable':
        showToast({
          type: 'warning',
          title: getErrorMessage(error),
          message: t('booking.confirm.chooseAnother'),
        });
        navigation.goBack();
        return true;
      case 'idempotency_key_reused':
        showToast({type: 'warning', title: getErrorMessage(error)});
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
        staffPreference,
        note: form.values.note,
      };
      submitBooking.submit(
        {body, idempotencyKey, replacedBookingId: replacedBooking?.id},
        {onSuccess: showResult, onError: handleRefusal},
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
        <ChoiceSummary choice={route.params} />
        <Card>
          <Row accessible justify="space-between">
            <AppText bold>{t('booking.confirm.total')}</AppText>
            <AppText variant="heading">{formatYen(menu.priceYen)}</AppText>
          </Row>
        </Card>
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
