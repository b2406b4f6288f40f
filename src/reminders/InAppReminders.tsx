import Bell from 'lucide-react-native/icons/bell';
import {useTranslation} from 'react-i18next';
import {Column} from '../components/Layout';
import {Notice} from '../components/Notice';
import {useNow} from '../hooks/useNow';
import {joinDetails} from '../utils/format';
import {getReminderTarget, openReminderTarget} from './reminderTargets';
import {formatReminder} from './reminderText';
import {useNotificationPermission} from './useNotificationPermission';
import {useReminderSchedule} from './useReminderSchedule';

/** The due reminders of a signed-in patient who gets no notifications. */
export function InAppReminders() {
  const {t} = useTranslation();
  const {permission} = useNotificationPermission();
  const dueReminders = useReminderSchedule()?.due ?? [];
  const now = useNow();

  if (!permission || permission === 'granted' || dueReminders.length === 0) {
    return null;
  }
  return (
    <Column role="group" aria-label={t('reminders.title')} gap={8}>
      {dueReminders.map(reminder => {
        const target = getReminderTarget(reminder);
        const {clinic} =
          reminder.kind === 'booking' ? reminder.booking : reminder.link;
        return (
          <Notice
            key={target.id}
            tone="warning"
            icon={Bell}
            message={joinDetails(
              formatReminder(reminder, now).title,
              clinic.name,
            )}
            onPress={() => openReminderTarget(target)}
          />
        );
      })}
    </Column>
  );
}
