import {useTranslation} from 'react-i18next';
import type {OpenSlot} from '../../api/generated';
import {FallbackScreen} from '../../components/FallbackScreen';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useClinic} from '../../hooks/clinics';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import type {ScreenProps} from '../../navigation/routes';
import {useRequireSignIn} from '../../navigation/useRequireSignIn';
import {MenuSelector} from './MenuSelector';
import {OpenTimes, OpenTimesSkeleton} from './OpenTimes';
import {PractitionerSelector} from './PractitionerSelector';

export function SlotPickerScreen({
  navigation,
  route,
}: ScreenProps<'SlotPicker'>) {
  const {clinicId, menuId, staffId, date, replacedBooking} = route.params;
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
  const unnamedPreference = female ? 'female' : 'any';
  const staffPreference = staff ? 'named' : unnamedPreference;
  const selectSlot = (slot: OpenSlot) =>
    requireSignIn(() =>
      navigation.navigate('BookingConfirm', {
        clinic,
        menu,
        slot,
        staff,
        staffPreference,
        replacedBooking,
      }),
    );

  return (
    <Screen title={title}>
      <ScrollContent>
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
        />
      </ScrollContent>
    </Screen>
  );
}
