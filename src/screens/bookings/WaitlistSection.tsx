import BellRing from 'lucide-react-native/icons/bell-ring';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {useTranslation} from 'react-i18next';
import type {WaitlistEntryRead} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {Pill} from '../../components/Pill';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useWaitlist} from '../../hooks/waitlist';
import {formatPractitioner, getStaffPreference} from '../../utils/bookings';
import {getToday} from '../../utils/dates';
import {joinDetails} from '../../utils/format';
import {openWaitlistDay} from '../../utils/waitlist';
import {DateColumn} from './DateColumn';
import {LeaveWaitlistButton} from './LeaveWaitlistButton';

function WaitlistCard({entry}: {entry: WaitlistEntryRead}) {
  const {t} = useTranslation();
  const practitioner = formatPractitioner({
    staff: entry.staff,
    staffPreference: getStaffPreference(entry),
  });
  return (
    <Card>
      <Row gap={12}>
        <Row fill accessible gap={14} align="stretch">
          <DateColumn date={entry.date} />
          <Column fill gap={2} align="flex-start">
            {entry.notifiedAt ? (
              <Pill
                tone="success"
                icon={BellRing}
                label={t('waitlist.statuses.opened')}
              />
            ) : (
              <Pill
                tone="neutral"
                icon={Hourglass}
                label={t('waitlist.statuses.waiting')}
              />
            )}
            <AppText bold>{entry.clinic.name}</AppText>
            <AppText variant="secondary" color="textMuted">
              {joinDetails(entry.menu.name, practitioner)}
            </AppText>
          </Column>
        </Row>
        <LeaveWaitlistButton entry={entry} />
      </Row>
      {entry.notifiedAt && (
        <Button
          compact
          requiresConnection
          label={t('waitlist.showTimes')}
          onPress={() => openWaitlistDay(entry)}
        />
      )}
    </Card>
  );
}

export function WaitlistSection() {
  const {t} = useTranslation();
  const query = useWaitlist();
  useRefetchOnFocus(query.refetch);
  // Offline, the stored list can hold entries whose day has ended.
  const entries = (query.data ?? []).filter(
    ({date, clinic}) => date >= getToday(clinic.timeZone),
  );
  if (entries.length === 0) {
    return null;
  }
  return (
    <Column gap={10}>
      <AppText role="heading" variant="heading">
        {t('waitlist.title')}
      </AppText>
      {entries.map(entry => (
        <WaitlistCard key={entry.id} entry={entry} />
      ))}
    </Column>
  );
}
