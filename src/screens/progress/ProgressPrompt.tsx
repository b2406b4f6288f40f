import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SquarePen from 'lucide-react-native/icons/square-pen';
import {useTranslation} from 'react-i18next';
import type {LinkRead} from '../../api/generated';
import {Notice} from '../../components/Notice';
import {useNow} from '../../hooks/useNow';
import {joinDetails} from '../../utils/format';
import {getReportStatus} from '../../utils/treatment';

const APPEARANCES = {
  due: {tone: 'warning', icon: Bell},
  notDue: {tone: 'primary', icon: SquarePen},
  sentToday: {tone: 'success', icon: CircleCheck},
} as const;

/** Says whether a report to the linked clinic is due, and opens the form. */
export function ProgressPrompt({link}: {link: LinkRead}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const status = getReportStatus(link, useNow());
  if (status === 'off') {
    return null;
  }
  return (
    <Notice
      {...APPEARANCES[status]}
      message={joinDetails(t(`progress.statuses.${status}`), link.clinic.name)}
      onPress={() =>
        navigation.navigate('ProgressReport', {clinicId: link.clinicId})
      }
    />
  );
}
