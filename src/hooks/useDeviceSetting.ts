import AsyncStorage from '@react-native-async-storage/async-storage';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {deviceQueryOptions} from '../account/queryCache';
import {showStorageErrorToast} from '../utils/toasts';

/** A setting of the phone, which outlasts sign-in and sign-out. Undefined until it is read. */
export function useDeviceSetting<Value>(
  storageKey: string,
  defaultValue: Value,
): [Value | undefined, (value: Value) => void] {
  const queryClient = useQueryClient();
  const queryKey = ['deviceSettings', storageKey];
  const {data} = useQuery({
    queryKey,
    async queryFn(): Promise<Value> {
      const json = await AsyncStorage.getItem(storageKey);
      return json ? JSON.parse(json) : defaultValue;
    },
    ...deviceQueryOptions,
    staleTime: Infinity,
  });

  function saveValue(value: Value): void {
    queryClient.setQueryData(queryKey, value);
    AsyncStorage.setItem(storageKey, JSON.stringify(value)).catch(
      showStorageErrorToast,
    );
  }

  return [data, saveValue];
}
