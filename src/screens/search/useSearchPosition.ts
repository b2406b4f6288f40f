import {useQuery} from '@tanstack/react-query';
import {Linking} from 'react-native';
import {transientQueryOptions} from '../../account/queryCache';
import {useDevice} from '../../context/DeviceContext';
import {useDraft} from '../../hooks/useDraft';
import {i18n} from '../../i18n';
import {showToast} from '../../utils/toasts';

const POSITION_STALE_TIME_MS = 5 * 60_000;

function showLocationToast(status: 'denied' | 'failed'): void {
  const openSettings = {
    label: i18n.t('common.openSettings'),
    onPress: () => Linking.openSettings(),
  };
  showToast({
    type: 'warning',
    title: i18n.t(`search.location.${status}`),
    message: i18n.t('search.location.sortedByArea'),
    action: status === 'denied' ? openSettings : undefined,
  });
}

/** The position to sort by. The choice of "Near me" is stored; the position never is. */
export function useSearchPosition() {
  const {location} = useDevice();
  const {draft: isEnabled = false, saveDraft: setIsEnabled} =
    useDraft<boolean>('search/nearMe');
  const query = useQuery({
    queryKey: ['position'],
    async queryFn() {
      const result = await location.requestPosition();
      if (result.status === 'granted') {
        return result.position;
      }
      setIsEnabled(false);
      showLocationToast(result.status);
      throw new Error(`Position request ended with status ${result.status}`);
    },
    ...transientQueryOptions,
    enabled: isEnabled,
    staleTime: POSITION_STALE_TIME_MS,
    networkMode: 'always',
    retry: false,
  });

  return {
    position: isEnabled ? query.data : undefined,
    isLocating: query.isLoading,
    togglePosition: () => setIsEnabled(!isEnabled),
  };
}
