import AsyncStorage from '@react-native-async-storage/async-storage';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {showStorageErrorToast} from '../utils/toasts';
import {deviceQueryOptions} from './deviceQueryOptions';
import type {ReminderKind} from './reminderSchedule';

type ReminderSettings = Record<ReminderKind, boolean>;

const STORAGE_KEY = 'reminderSettings';
const QUERY_KEY = ['reminders', 'settings'];
const DEFAULT_SETTINGS: ReminderSettings = {booking: true, progress: true};

async function readSettings(): Promise<ReminderSettings> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json ? JSON.parse(json) : DEFAULT_SETTINGS;
}

/** Which kinds of reminder are on. Like the permission, this belongs to the phone. */
export function useReminderSettings() {
  const queryClient = useQueryClient();
  const {data: settings} = useQuery({
    queryKey: QUERY_KEY,
    queryFn: readSettings,
    ...deviceQueryOptions,
    staleTime: Infinity,
  });

  function saveSettings(newSettings: ReminderSettings): void {
    queryClient.setQueryData(QUERY_KEY, newSettings);
    AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(newSettings)).catch(
      showStorageErrorToast,
    );
  }

  return {settings, saveSettings};
}
