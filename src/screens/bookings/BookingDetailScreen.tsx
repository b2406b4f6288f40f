import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components/Avatar';
import {Card, ListCard} from '../../components/Card';
import {FallbackScreen} from '../../components/FallbackScreen';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {CardListSkeleton} from '../../components/Skeleton';
import {useBooking} from '../../hooks/bookings';
import {useNow} from '../../hooks/useNow';
import type {ScreenProps} from '../../navigation/routes';
import {canModifyBooking} from '../../utils/bookings';
import {MapRow} from '../clinic/MapRow';
import {BookAgainButton} from './BookAgainButton';
import {BookingActions} from './BookingActions';
import {BookingSummary} from './BookingSummary';
import {VisitDetails} from './VisitDetails';

export function BookingDetailScreen({
  navigation,
  route,
}: ScreenProps<'BookingDetail'>) {
  const {t} = useTranslation();
  const now = useNow();
  const query = useBooking(route.params.bookingId);
  const booking = query.data;
  const title = t('bookings.detail.title');

  if (!booking) {
    return (
      <FallbackScreen
        title={title}
        query={query}
        skeleton={<CardListSkeleton count={2} />}
      />
    );
  }

  const {clinic} = booking;
  const isModifiable = canModifyBooking(booking, now);
  return (
    <Screen
      title={title}
      footer={
        isModifiable ? (
          <BookingActions booking={booking} />
        ) : (
          <BookAgainButton booking={booking} />
        )
      }>
      <ScrollContent>
        <Card>
          <BookingSummary booking={booking} />
        </Card>
        {booking.status === 'requested' && (
          <Notice
            tone="warning"
            icon={Hourglass}
            message={t('bookings.detail.awaitingClinic')}
          />
        )}
        {booking.cancelReason && (
          <Notice
            tone="neutral"
            message={t(`bookings.cancelReasons.${booking.cancelReason}`)}
          />
        )}
        <VisitDetails booking={booking} isModifiable={isModifiable} />
        <ListCard>
          <ListRow
            leading={<Avatar subject={clinic} shape="square" />}
            title={clinic.name}
            subtitle={clinic.area}
            onPress={() =>
              navigation.navigate('ClinicDetail', {clinicId: clinic.id})
            }
          />
          <MapRow clinic={clinic} />
          <ListRow
            icon={MessageCircle}
            title={t('bookings.detail.chat')}
            onPress={() =>
              navigation.navigate('ChatThread', {clinicId: clinic.id})
            }
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
