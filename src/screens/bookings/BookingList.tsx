import {useTranslation} from 'react-i18next';
import type {BookingPeriod, BookingRead} from '../../api/generated';
import BookingsIllustration from '../../assets/illustrations/bookings.svg';
import {AppText} from '../../components/AppText';
import {FindClinicPrompt} from '../../components/FindClinicPrompt';
import {Column} from '../../components/Layout';
import {QueryList} from '../../components/QueryList';
import {CardListSkeleton} from '../../components/Skeleton';
import {useBookingLists} from '../../hooks/bookings';
import {useNow} from '../../hooks/useNow';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useWaitlist} from '../../hooks/waitlist';
import {InAppReminders} from '../../reminders/InAppReminders';
import {CARD_GAP} from '../../theme/tokens';
import {getWallClock} from '../../utils/dates';
import {findRelativeDayName, formatDatePart} from '../../utils/format';
import {isCurrentEntry} from '../../utils/waitlist';
import {BookAgainButton} from './BookAgainButton';
import {BookingCard} from './BookingCard';
import {DeclinedBookings} from './DeclinedBookings';
import {NextVisitActions} from './NextVisitActions';
import {WaitlistSection} from './WaitlistSection';

export function BookingList({period}: {period: BookingPeriod}) {
  const {t} = useTranslation();
  const now = useNow();
  const query = useBookingLists()[period];
  const waitlist = useWaitlist();
  useRefetchOnFocus(waitlist.refetch);
  const waitlistEntries = waitlist.data?.filter(isCurrentEntry) ?? [];
  const isPast = period === 'past';
  // Offline, the stored upcoming list can start with visits that have ended.
  const nextVisit = isPast
    ? undefined
    : query.data?.find(({end}) => Date.parse(end) > now);

  function getSectionTitle({start, clinic}: BookingRead): string {
    const {date} = getWallClock(start, clinic.timeZone);
    const today = getWallClock(now, clinic.timeZone).date;
    if (isPast || date < today) {
      return formatDatePart(date, 'monthWithYear');
    }
    return findRelativeDayName(date, today) ?? t('bookings.later');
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
        <BookingCard booking={booking}>
          {booking === nextVisit && <NextVisitActions booking={booking} />}
          {isPast && booking.cancelReason !== 'changed' && (
            <BookAgainButton compact booking={booking} />
          )}
        </BookingCard>
      </Column>
    );
  }

  return (
    <QueryList
      query={query}
      header={
        isPast ? undefined : (
          <Column gap={CARD_GAP}>
            <DeclinedBookings />
            <InAppReminders />
            <WaitlistSection
              title={t('waitlist.openingsTitle')}
              entries={waitlistEntries.filter(entry => entry.notifiedAt)}
            />
          </Column>
        )
      }
      footer={
        isPast ? undefined : (
          <WaitlistSection
            title={t('waitlist.title')}
            entries={waitlistEntries.filter(entry => !entry.notifiedAt)}
          />
        )
      }
      renderItem={renderBooking}
      skeleton={<CardListSkeleton />}
      empty={
        <FindClinicPrompt
          illustration={BookingsIllustration}
          title={t(`bookings.empty.${period}.title`)}
          message={t(`bookings.empty.${period}.message`)}
        />
      }
    />
  );
}
