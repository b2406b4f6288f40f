import {useNavigation} from '@react-navigation/native';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import {useTranslation} from 'react-i18next';
import {useUser} from '../context/AccountContext';
import {Notice} from './Notice';

export function VerifyEmailNotice() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  if (!user || user.isVerified) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={MailWarning}
      message={t('myPage.verify.notice')}
      onPress={() => navigation.navigate('VerifyEmail')}
    />
  );
}
