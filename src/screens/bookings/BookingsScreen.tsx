import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import type {BookingPeriod} from '../../api/generated';
import BookingsIllustration from '../../assets/illustrations/bookings.svg';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SignInPrompt} from '../../components/SignInPrompt';
import {TabPage} from '../../components/TabPage';
import {useUser} from '../../context/AccountContext';
import type {TabRoutes} from '../../navigation/routes';
import {BookingList} from './BookingList';

const PERIODS: BookingPeriod[] = ['upcoming', 'past'];

export function BookingsScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabRoutes, 'Bookings'>) {
  const {t} = useTranslation();
  const user = useUser();
  // Navigating here without params, as after a booking, returns to the upcoming list.
  const period = route.params?.period ?? 'upcoming';
  const options = PERIODS.map(value => ({
    value,
    label: t(`bookings.${value}`),
  }));

  return (
    <TabPage
      title={t('common.tabs.Bookings')}
      headerContent={
        user && (
          <SegmentedControl
            options={options}
            value={period}
            onChange={value => navigation.setParams({period: value})}
          />
        )
      }>
      {user ? (
        <BookingList key={period} period={period} />
      ) : (
        <SignInPrompt
          illustration={BookingsIllustration}
          title={t('bookings.guestTitle')}
          message={t('bookings.guestMessage')}
        />
      )}
    </TabPage>
  );
}
