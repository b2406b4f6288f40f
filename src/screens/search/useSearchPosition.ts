import {useQuery} from '@tanstack/react-query';
import {Linking} from 'react-native';
import {deviceQueryOptions} from '../../account/queryCache';
import {useDevice} from '../../context/DeviceContext';
import type {Position} from '../../device/DeviceServices';
import {useDeviceSetting} from '../../hooks/useDeviceSetting';
import {i18n} from '../../i18n';
import {showToast} from '../../utils/toasts';

const POSITION_STALE_TIME_MS = 5 * 60_000;

/** Rounds to about 100 m: the position is sent in a URL, which proxies log. */
function roundPosition({lat, lng}: Position): Position {
  return {lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3))};
}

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
  const [isEnabled = false, setIsEnabled] = useDeviceSetting<boolean>(
    'nearMe',
    false,
  );
  const query = useQuery({
    queryKey: ['position'],
    async queryFn() {
      const result = await location.requestPosition();
      if (result.status === 'granted') {
        return roundPosition(result.position);
      }
      setIsEnabled(false);
      showLocationToast(result.status);
      throw new Error(`Position request ended with status ${result.status}`);
    },
    ...deviceQueryOptions,
    enabled: isEnabled,
    staleTime: POSITION_STALE_TIME_MS,
    retry: false,
  });

  return {
    position: isEnabled ? query.data : undefined,
    isLocating: query.isLoading,
    togglePosition: () => setIsEnabled(!isEnabled),
  };
}
