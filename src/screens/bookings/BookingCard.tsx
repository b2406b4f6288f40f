import {useNavigation} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import type {BookingRead} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Row} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';
import {openMap} from '../../utils/maps';
import {BookingSummary} from './BookingSummary';

export function BookingCard({
  booking,
  isNextVisit,
}: {
  booking: BookingRead;
  isNextVisit: boolean;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Touchable
        hitSlop={12}
        onPress={() =>
          navigation.navigate('BookingDetail', {bookingId: booking.id})
        }>
        <BookingSummary booking={booking} />
      </Touchable>
      {isNextVisit && (
        <Row align="stretch">
          <Button
            fill
            compact
            variant="secondary"
            icon={MapPin}
            label={t('bookings.map')}
            onPress={() => openMap(booking.clinic)}
          />
        </Row>
      )}
    </Card>
  );
}
