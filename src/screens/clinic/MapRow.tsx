import ExternalLink from 'lucide-react-native/icons/external-link';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import type {ClinicSummary} from '../../api/generated';
import {ListRow} from '../../components/ListRow';
import {openMap} from '../../utils/maps';

export function MapRow({clinic}: {clinic: ClinicSummary}) {
  const {t} = useTranslation();
  return (
    <ListRow
      icon={MapPin}
      title={t('clinic.openInMap')}
      subtitle={clinic.address}
      actionIcon={ExternalLink}
      onPress={() => openMap(clinic)}
    />
  );
}
