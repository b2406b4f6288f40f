import BellRing from 'lucide-react-native/icons/bell-ring';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {useTranslation} from 'react-i18next';
import type {WaitlistEntryRead} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {Pill} from '../../components/Pill';
import {formatPractitioner, getStaffPreference} from '../../utils/bookings';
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

type Props = {title: string; entries: WaitlistEntryRead[]};

export function WaitlistSection({title, entries}: Props) {
  if (entries.length === 0) {
    return null;
  }
  return (
    <Column gap={10}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {entries.map(entry => (
        <WaitlistCard key={entry.id} entry={entry} />
      ))}
    </Column>
  );
}
