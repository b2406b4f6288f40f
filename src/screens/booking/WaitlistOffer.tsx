import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {useUser} from '../../context/AccountContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useJoinWaitlist, useWaitlist} from '../../hooks/waitlist';
import {useRequireSignIn} from '../../navigation/useRequireSignIn';
import {formatPractitioner} from '../../utils/bookings';
import type {LocalDate} from '../../utils/dates';
import {formatDate, joinDetails} from '../../utils/format';
import {LeaveWaitlistButton} from '../bookings/LeaveWaitlistButton';
import type {VisitChoice} from './routes';

type Props = {choice: VisitChoice; date: LocalDate};

export function WaitlistOffer({choice, date}: Props) {
  const {t} = useTranslation();
  const user = useUser();
  const isOnline = useIsOnline();
  const requireSignIn = useRequireSignIn();
  const joinWaitlist = useJoinWaitlist();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const request = {
    clinicId: choice.clinic.id,
    date,
    menuId: choice.menu.id,
    staffId: choice.staff?.id ?? null,
    female: choice.staffPreference === 'female',
  };
  const waitingEntry = useWaitlist().data?.find(
    entry =>
      !entry.notifiedAt &&
      entry.date === date &&
      entry.menuId === request.menuId &&
      entry.staffId === request.staffId &&
      entry.female === request.female,
  );

  async function submitRequest() {
    await joinWaitlist.submit(request);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListCard>
        {waitingEntry ? (
          <ListRow
            icon={BellRing}
            title={t('waitlist.joinedTitle')}
            subtitle={t('waitlist.joinedMessage')}
            trailing={<LeaveWaitlistButton entry={waitingEntry} />}
          />
        ) : (
          <ListRow
            icon={BellRing}
            title={t('waitlist.offerTitle')}
            subtitle={t('waitlist.offerMessage')}
            disabled={!isOnline}
            onPress={() => requireSignIn(() => setIsSheetOpen(true))}
          />
        )}
      </ListCard>
      <Sheet
        visible={isSheetOpen}
        title={t('waitlist.title')}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <Button
            requiresConnection
            label={t('waitlist.join')}
            isPending={joinWaitlist.isPending}
            onPress={submitRequest}
          />
        }>
        <ListRow
          icon={CalendarDays}
          title={formatDate(date)}
          subtitle={joinDetails(choice.menu.name, formatPractitioner(choice))}
        />
        <AppText color="textMuted">
          {t(user?.isVerified ? 'waitlist.terms' : 'waitlist.termsWithoutMail')}
        </AppText>
      </Sheet>
    </>
  );
}
