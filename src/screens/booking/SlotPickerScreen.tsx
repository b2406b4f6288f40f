import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {useTranslation} from 'react-i18next';
import {FallbackScreen} from '../../components/FallbackScreen';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useClinic} from '../../hooks/clinics';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import type {ScreenProps} from '../../navigation/routes';
import {useRequireSignIn} from '../../navigation/useRequireSignIn';
import {getStaffPreference} from '../../utils/bookings';
import {formatDateTime} from '../../utils/format';
import type {LocalSlot} from '../../utils/slots';
import {ChosenCouponNotice} from './ChosenCouponNotice';
import {MenuSelector} from './MenuSelector';
import {OpenTimes, OpenTimesSkeleton} from './OpenTimes';
import {PractitionerSelector} from './PractitionerSelector';
import {WaitlistOffer} from './WaitlistOffer';

export function SlotPickerScreen({
  navigation,
  route,
}: ScreenProps<'SlotPicker'>) {
  const {clinicId, menuId, staffId, date, couponId, replacedBooking} =
    route.params;
  const {t} = useTranslation();
  const requireSignIn = useRequireSignIn();
  const query = useClinic(clinicId);
  useRefetchOnFocus(query.refetch);
  const clinic = query.data;
  const title = t(
    replacedBooking ? 'booking.picker.changeTitle' : 'booking.picker.title',
  );

  if (!clinic) {
    return (
      <FallbackScreen
        title={title}
        query={query}
        skeleton={<OpenTimesSkeleton />}
      />
    );
  }
  const menu = clinic.menus.find(({id}) => id === menuId) ?? clinic.menus[0];
  if (!menu) {
    return (
      <Screen title={title}>
        <ScrollContent>
          <Notice tone="neutral" message={t('clinic.noMenus')} />
        </ScrollContent>
      </Screen>
    );
  }

  const staff = clinic.staff.find(({id}) => id === staffId);
  const female = !staff && Boolean(route.params.female);
  const staffPreference = getStaffPreference({staff, female});
  const visitChoice = {clinic, menu, staff, staffPreference};
  const selectSlot = (slot: LocalSlot) => {
    // Without a date, the picker would move to another day once this one's last time is taken.
    navigation.setParams({date: slot.date});
    requireSignIn(() =>
      navigation.navigate('BookingConfirm', {
        ...visitChoice,
        slot,
        couponId,
        replacedBooking,
      }),
    );
  };

  return (
    <Screen title={title}>
      <ScrollContent>
        {replacedBooking && (
          <Notice
            icon={CalendarClock}
            message={t('booking.picker.currentTime', {
              dateTime: formatDateTime(replacedBooking.start, clinic.timeZone),
            })}
          />
        )}
        {menuId && menuId !== menu.id && (
          <Notice tone="warning" message={t('booking.picker.menuGone')} />
        )}
        {staffId && !staff && (
          <Notice tone="warning" message={t('booking.picker.staffGone')} />
        )}
        {couponId && (
          <ChosenCouponNotice clinicId={clinicId} couponId={couponId} />
        )}
        <MenuSelector
          menus={clinic.menus}
          menu={menu}
          onChange={id => navigation.setParams({menuId: id})}
        />
        {clinic.staff.length > 0 && (
          <PractitionerSelector
            clinic={clinic}
            choice={{staffId: staff?.id, female}}
            onChange={choice => navigation.setParams(choice)}
          />
        )}
        <OpenTimes
          clinic={clinic}
          filters={{
            menuId: menu.id,
            staffId: staff?.id,
            female,
            excludeBookingId: replacedBooking?.id,
          }}
          preferredDate={date}
          onSelectDate={selectedDate =>
            navigation.setParams({date: selectedDate})
          }
          onSelectSlot={selectSlot}
          // An opening leads to a new booking, which during a change would be a second one.
          renderWaitlistOffer={shownDate =>
            !replacedBooking && (
              <WaitlistOffer choice={visitChoice} date={shownDate} />
            )
          }
        />
      </ScrollContent>
    </Screen>
  );
}
