import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ExternalLink from 'lucide-react-native/icons/external-link';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {ListRow} from '../../components/ListRow';
import {useAddToCalendar} from '../../hooks/useAddToCalendar';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useTheme} from '../../theme/useTheme';

export function AddToCalendarRow({bookingId}: {bookingId: string}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const {submit, isPending} = useAddToCalendar(bookingId);
  return (
    <ListRow
      icon={CalendarPlus}
      title={t('bookings.addToCalendar')}
      aria-busy={isPending}
      trailing={isPending && <ActivityIndicator color={colors.primary} />}
      actionIcon={isPending ? null : ExternalLink}
      disabled={!isOnline}
      onPress={submit}
    />
  );
}
