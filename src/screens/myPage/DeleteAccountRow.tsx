import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Trash from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {Column} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {useDeleteAccount} from '../../hooks/accountData';
import {useIsOnline} from '../../hooks/useIsOnline';

const CONSEQUENCES = [
  {name: 'bookings', icon: CalendarX, tone: 'error'},
  {name: 'data', icon: Trash, tone: 'error'},
  {name: 'records', icon: ClipboardList, tone: 'neutral'},
] as const;

export function DeleteAccountRow() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const deleteAccount = useDeleteAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function confirmDeletion() {
    await deleteAccount.submit();
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        leading={
          <Icon
            icon={Trash}
            size={22}
            color={isOnline ? 'error' : 'textMuted'}
          />
        }
        title={t('myPage.deletion.label')}
        titleColor="error"
        actionIcon={null}
        disabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        visible={isSheetOpen}
        title={t('myPage.deletion.title')}
        message={t('myPage.deletion.message')}
        confirmLabel={t('myPage.deletion.confirm')}
        dismissLabel={t('myPage.deletion.dismiss')}
        isPending={deleteAccount.isPending}
        onConfirm={confirmDeletion}
        onClose={() => setIsSheetOpen(false)}>
        <Column>
          {CONSEQUENCES.map(({name, icon, tone}) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(`myPage.deletion.${name}.title`)}
              subtitle={t(`myPage.deletion.${name}.body`)}
            />
          ))}
        </Column>
      </ConfirmSheet>
    </>
  );
}
