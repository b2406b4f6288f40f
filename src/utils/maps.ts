import {Linking, Platform} from 'react-native';
import type {ClinicSummary} from '../api/generated';
import {i18n} from '../i18n';
import {showToast} from './toasts';

function buildMapUrl({name, lat, lng}: ClinicSummary): string {
  // A geo: URI delimits the label with parentheses, which encodeURIComponent leaves as they are.
  const label = encodeURIComponent(name)
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?ll=${lat},${lng}&q=${label}`
    : `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}

export async function openMap(clinic: ClinicSummary): Promise<void> {
  try {
    await Linking.openURL(buildMapUrl(clinic));
  } catch {
    showToast({
      type: 'error',
      title: i18n.t('clinic.mapFailed'),
      message: clinic.address,
    });
  }
}
