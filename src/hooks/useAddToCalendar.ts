import {useAccount} from '../context/AccountContext';
import {useDevice} from '../context/DeviceContext';
import {i18n} from '../i18n';
import {showToast} from '../utils/toasts';
import {useWrite} from './useWrite';

export function useAddToCalendar(bookingId: string) {
  const account = useAccount();
  const device = useDevice();
  return useWrite(async () => {
    const path = account.files.getCachePath(
      `calendar/${bookingId}/booking.ics`,
    );
    await account.files.downloadFile(
      `${account.apiUrl}/bookings/${bookingId}/calendar.ics`,
      path,
    );
    try {
      await device.files.openFile(path, 'text/calendar');
    } catch {
      showToast({type: 'error', title: i18n.t('bookings.calendarFailed')});
    }
  });
}
