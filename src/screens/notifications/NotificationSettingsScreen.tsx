import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {ListCard} from '../../components/Card';
import {IconLabel} from '../../components/IconLabel';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {CardListSkeleton} from '../../components/Skeleton';
import type {ReminderKind} from '../../reminders/reminderSchedule';
import {useReminderSettings} from '../../reminders/useReminderSettings';
import {PermissionCard} from './PermissionCard';
import {ReminderSwitch} from './ReminderSwitch';

const KINDS: ReminderKind[] = ['booking', 'progress'];

export function NotificationSettingsScreen() {
  const {t} = useTranslation();
  const {settings, saveSettings} = useReminderSettings();
  return (
    <Screen title={t('reminders.settings.title')}>
      <ScrollContent>
        <PermissionCard />
        <AppText role="heading" variant="heading">
          {t('reminders.title')}
        </AppText>
        {settings ? (
          <ListCard>
            {KINDS.map(kind => (
              <ReminderSwitch
                key={kind}
                kind={kind}
                value={settings[kind]}
                onChange={value => saveSettings({...settings, [kind]: value})}
              />
            ))}
          </ListCard>
        ) : (
          <CardListSkeleton count={1} imageSize={40} />
        )}
        <IconLabel icon={LockKeyhole}>
          {t('reminders.settings.privacyNote')}
        </IconLabel>
        <IconLabel icon={Mail}>{t('reminders.settings.mailNote')}</IconLabel>
      </ScrollContent>
    </Screen>
  );
}
