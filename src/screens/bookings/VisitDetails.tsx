import {useNavigation} from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Ticket from 'lucide-react-native/icons/ticket';
import {useTranslation} from 'react-i18next';
import type {BookingRead} from '../../api/generated';
import {ListCard} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {getWallClock} from '../../utils/dates';
import {formatDatePart, formatYen} from '../../utils/format';
import {AddToCalendarRow} from './AddToCalendarRow';

function QuestionnaireRow({booking}: {booking: BookingRead}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const rowProps = {
    title: t('bookings.detail.questionnaire'),
    onPress: () =>
      navigation.navigate('Questionnaire', {bookingId: booking.id}),
  };
  if (!booking.questionnaireSentAt) {
    return (
      <ListRow
        {...rowProps}
        leading={<IconTile icon={ClipboardPen} tone="warning" />}
        subtitle={t('bookings.detail.notSent')}
      />
    );
  }
  const {date} = getWallClock(
    booking.questionnaireSentAt,
    booking.clinic.timeZone,
  );
  return (
    <ListRow
      {...rowProps}
      icon={ClipboardCheck}
      subtitle={t('bookings.detail.sentOn', {
        date: formatDatePart(date, 'monthDay'),
      })}
    />
  );
}

type Props = {booking: BookingRead; isModifiable: boolean};

export function VisitDetails({booking, isModifiable}: Props) {
  const {t} = useTranslation();
  const hasQuestionnaireRow =
    isModifiable || booking.questionnaireSentAt !== null;
  const hasPrice =
    booking.status !== 'cancelled' && booking.status !== 'no_show';
  const hasNote = booking.note !== '';
  if (!hasQuestionnaireRow && !hasPrice && !hasNote) {
    return null;
  }
  return (
    <ListCard>
      {hasQuestionnaireRow && <QuestionnaireRow booking={booking} />}
      {hasPrice && (
        <ListRow
          icon={booking.couponId ? Ticket : JapaneseYen}
          title={t('bookings.detail.price', {
            price: formatYen(booking.totalYen),
          })}
          subtitle={booking.couponTitle}
        />
      )}
      {hasNote && (
        <ListRow
          icon={StickyNote}
          title={t('bookings.detail.note')}
          subtitle={booking.note}
        />
      )}
      {isModifiable && booking.status === 'confirmed' && (
        <AddToCalendarRow bookingId={booking.id} />
      )}
    </ListCard>
  );
}
