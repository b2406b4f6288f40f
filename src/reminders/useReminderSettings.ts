import {useDeviceSetting} from '../hooks/useDeviceSetting';
import type {ReminderKind} from './reminderSchedule';

const DEFAULT_SETTINGS: Record<ReminderKind, boolean> = {
  booking: true,
  progress: true,
};

/** Which kinds of reminder are on. Like the permission, this belongs to the phone. */
export function useReminderSettings() {
  const [settings, saveSettings] = useDeviceSetting(
    'reminderSettings',
    DEFAULT_SETTINGS,
  );
  return {settings, saveSettings};
}
