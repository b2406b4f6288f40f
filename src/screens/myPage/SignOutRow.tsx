import LogOut from 'lucide-react-native/icons/log-out';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {useAccount} from '../../context/AccountContext';

export function SignOutRow() {
  const {t} = useTranslation();
  const account = useAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<Icon icon={LogOut} size={22} />}
        title={t('myPage.signOut.label')}
        actionIcon={null}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        visible={isSheetOpen}
        title={t('myPage.signOut.title')}
        message={t('myPage.signOut.message')}
        confirmLabel={t('myPage.signOut.confirm')}
        dismissLabel={t('myPage.signOut.dismiss')}
        onConfirm={() => account.signOut()}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
