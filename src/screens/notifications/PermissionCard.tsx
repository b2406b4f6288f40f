import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {Column, Row} from '../../components/Layout';
import {CardListSkeleton} from '../../components/Skeleton';
import {useDevice} from '../../context/DeviceContext';
import {useNotificationPermission} from '../../reminders/useNotificationPermission';

const APPEARANCES = {
  granted: {icon: BellRing, tone: 'success'},
  undetermined: {icon: Bell, tone: 'primary'},
  denied: {icon: BellOff, tone: 'warning'},
} as const;

export function PermissionCard() {
  const {t} = useTranslation();
  const {notifications} = useDevice();
  const {permission, requestPermission} = useNotificationPermission();

  if (!permission) {
    return <CardListSkeleton count={1} imageSize={40} />;
  }
  return (
    <Card>
      <Row gap={12} align="flex-start">
        <IconTile {...APPEARANCES[permission]} />
        <Column fill gap={2}>
          <AppText bold role="heading">
            {t(`reminders.permissions.${permission}.title`)}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {t(`reminders.permissions.${permission}.description`)}
          </AppText>
        </Column>
      </Row>
      {permission === 'undetermined' ? (
        <Button
          label={t('reminders.settings.allow')}
          onPress={requestPermission}
        />
      ) : (
        <Button
          variant={permission === 'denied' ? 'primary' : 'secondary'}
          label={t('reminders.settings.openSystemSettings')}
          onPress={notifications.openSystemSettings}
        />
      )}
    </Card>
  );
}
