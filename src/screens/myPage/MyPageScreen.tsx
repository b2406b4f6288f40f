import {useNavigation} from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import {useTranslation} from 'react-i18next';
import type {UserRead} from '../../api/generated';
import CouponsIllustration from '../../assets/illustrations/coupons.svg';
import {ListCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Notice} from '../../components/Notice';
import {ScrollContent} from '../../components/ScrollContent';
import {TabPage} from '../../components/TabPage';
import {VerifyEmailNotice} from '../../components/VerifyEmailNotice';
import {useUser} from '../../context/AccountContext';
import {DeleteAccountRow} from './DeleteAccountRow';
import {LinkedClinics} from './LinkedClinics';
import {
  CouponsRow,
  FavoritesRow,
  LanguageRow,
  NotificationsRow,
  PrivacyRow,
} from './MenuRows';
import {ProfileHeader} from './ProfileHeader';
import {SignOutRow} from './SignOutRow';

export function MyPageScreen() {
  const {t} = useTranslation();
  const user = useUser();
  return (
    <TabPage
      title={t('common.tabs.MyPage')}
      headerContent={user && <ProfileHeader user={user} />}>
      {user ? <PatientContent user={user} /> : <GuestContent />}
    </TabPage>
  );
}

function PatientContent({user}: {user: UserRead}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      {user.pendingEmail ? (
        <Notice
          icon={Mail}
          message={t('myPage.verify.pendingNotice', {email: user.pendingEmail})}
          onPress={() => navigation.navigate('VerifyEmail')}
        />
      ) : (
        <VerifyEmailNotice />
      )}
      <LinkedClinics />
      <ListCard>
        <CouponsRow />
        <FavoritesRow />
        <NotificationsRow />
        <LanguageRow />
        <PrivacyRow />
      </ListCard>
      <ListCard>
        <SignOutRow />
        <DeleteAccountRow />
      </ListCard>
    </ScrollContent>
  );
}

function GuestContent() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyState
        illustration={CouponsIllustration}
        title={t('myPage.guestTitle')}
        message={t('myPage.guestMessage')}
        action={{
          label: t('auth.signIn'),
          onPress: () => navigation.navigate('Welcome'),
        }}
      />
      <ListCard>
        <LanguageRow />
        <PrivacyRow />
      </ListCard>
    </ScrollContent>
  );
}
