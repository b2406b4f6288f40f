import Hourglass from 'lucide-react-native/icons/hourglass';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import MapPin from 'lucide-react-native/icons/map-pin';
import StickyNote from 'lucide-react-native/icons/sticky-note';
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
import {formatYen} from '../../utils/format';
import {openMap} from '../../utils/maps';
import {BookingActions} from './BookingActions';
import {BookingSummary} from './BookingSummary';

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
  return (
    <Screen
      title={title}
      footer={
        canModifyBooking(booking, now) && <BookingActions booking={booking} />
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
        <ListCard>
          <ListRow
            leading={<Avatar subject={clinic} shape="square" />}
            title={clinic.name}
            subtitle={clinic.area}
            onPress={() =>
              navigation.navigate('ClinicDetail', {clinicId: clinic.id})
            }
          />
          <ListRow
            icon={MapPin}
            title={t('clinic.openInMap')}
            subtitle={clinic.address}
            onPress={() => openMap(clinic)}
          />
          {booking.status !== 'cancelled' && (
            <ListRow
              icon={JapaneseYen}
              title={t('bookings.detail.price', {
                price: formatYen(booking.totalYen),
              })}
              subtitle={booking.couponTitle}
            />
          )}
          {booking.note !== '' && (
            <ListRow
              icon={StickyNote}
              title={t('bookings.detail.note')}
              subtitle={booking.note}
            />
          )}
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
