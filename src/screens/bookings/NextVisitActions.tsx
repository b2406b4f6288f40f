import {useNavigation} from '@react-navigation/native';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useTranslation} from 'react-i18next';
import type {BookingRead} from '../../api/generated';
import {Button} from '../../components/Button';
import {Row} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {useNow} from '../../hooks/useNow';
import {canModifyBooking} from '../../utils/bookings';
import {openMap} from '../../utils/maps';

export function NextVisitActions({booking}: {booking: BookingRead}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  return (
    <>
      {!booking.questionnaireSentAt && canModifyBooking(booking, now) && (
        <Notice
          tone="warning"
          icon={ClipboardPen}
          message={t('bookings.questionnaireNotSent')}
          onPress={() =>
            navigation.navigate('Questionnaire', {bookingId: booking.id})
          }
        />
      )}
      <Row align="stretch">
        <Button
          fill
          compact
          variant="secondary"
          icon={MapPin}
          label={t('bookings.map')}
          onPress={() => openMap(booking.clinic)}
        />
        <Button
          fill
          compact
          variant="secondary"
          icon={MessageCircle}
          label={t('common.tabs.Chat')}
          onPress={() =>
            navigation.navigate('ChatThread', {clinicId: booking.clinicId})
          }
        />
      </Row>
    </>
  );
}
