import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {BookingPeriod, BookingRead} from '../../api/generated';
import BookingsIllustration from '../../assets/illustrations/bookings.svg';
import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {Column} from '../../components/Layout';
import {QueryList} from '../../components/QueryList';
import {CardListSkeleton} from '../../components/Skeleton';
import {useBookings} from '../../hooks/bookings';
import {useNow} from '../../hooks/useNow';
import {getWallClock} from '../../utils/dates';
import {findRelativeDayName, formatDatePart} from '../../utils/format';
import {BookingCard} from './BookingCard';

export function BookingList({period}: {period: BookingPeriod}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const query = useBookings(period);

  function getSectionTitle({start, clinic}: BookingRead): string {
    const {date} = getWallClock(start, clinic.timeZone);
    if (period === 'past') {
      return formatDatePart(date, 'monthWithYear');
    }
    return (
      findRelativeDayName(date, getWallClock(now, clinic.timeZone).date) ??
      t('bookings.later')
    );
  }

  function renderBooking(booking: BookingRead, index: number) {
    const previousBooking = query.data?.[index - 1];
    const title = getSectionTitle(booking);
    const startsSection =
      !previousBooking || getSectionTitle(previousBooking) !== title;
    return (
      <Column gap={10}>
        {startsSection && (
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
        )}
        <BookingCard
          booking={booking}
          isNextVisit={period === 'upcoming' && index === 0}
        />
      </Column>
    );
  }

  return (
    <QueryList
      query={query}
      renderItem={renderBooking}
      skeleton={<CardListSkeleton />}
      empty={
        <EmptyState
          illustration={BookingsIllustration}
          title={t(`bookings.empty.${period}.title`)}
          message={t(`bookings.empty.${period}.message`)}
          action={{
            label: t('common.findClinic'),
            onPress: () => navigation.navigate('Home', {screen: 'Search'}),
          }}
        />
      }
    />
  );
}
