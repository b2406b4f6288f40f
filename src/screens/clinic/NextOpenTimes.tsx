import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {
  ClinicRead,
  MenuRead,
  OpenSlot,
  StaffRead,
} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Column} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {Skeleton} from '../../components/Skeleton';
import {TimeGrid} from '../../components/TimeGrid';
import {useOpenSlots} from '../../hooks/slots';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useRequireSignIn} from '../../navigation/useRequireSignIn';
import {
  findZoneName,
  formatRelativeDate,
  joinDetails,
} from '../../utils/format';
import {localizeSlots} from '../../utils/slots';

const SHOWN_SLOT_COUNT = 4;

type Props = {clinic: ClinicRead; staff: StaffRead; menu: MenuRead};

export function NextOpenTimes({clinic, staff, menu}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const query = useOpenSlots(clinic.id, {menuId: menu.id, staffId: staff.id});
  useRefetchOnFocus(query.refetch);

  if (!query.data) {
    return query.isLoading ? <Skeleton height={46} /> : null;
  }
  const slots = localizeSlots(
    query.data.items.slice(0, SHOWN_SLOT_COUNT),
    clinic.timeZone,
  );
  const [firstSlot] = slots;
  if (!firstSlot) {
    return <Notice tone="neutral" message={t('booking.picker.emptyRange')} />;
  }

  const selectSlot = (slot: OpenSlot) =>
    requireSignIn(() =>
      navigation.navigate('BookingConfirm', {
        clinic,
        menu,
        slot,
        staff,
        staffPreference: 'named',
      }),
    );

  return (
    <Column gap={8}>
      <Column>
        <AppText bold role="heading">
          {t('clinic.staff.nextTimes', {
            date: formatRelativeDate(firstSlot.date, query.data.today),
          })}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {joinDetails(
            menu.name,
            findZoneName(firstSlot.start, clinic.timeZone),
          )}
        </AppText>
      </Column>
      <TimeGrid
        slots={slots.filter(slot => slot.date === firstSlot.date)}
        onSelect={selectSlot}
      />
    </Column>
  );
}
