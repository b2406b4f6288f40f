import {useTranslation} from 'react-i18next';
import RecordsIllustration from '../../assets/illustrations/records.svg';
import {SignInPrompt} from '../../components/SignInPrompt';
import {TabPage} from '../../components/TabPage';
import {useUser} from '../../context/AccountContext';
import {RecordTimeline} from './RecordTimeline';

export function RecordsScreen() {
  const {t} = useTranslation();
  const user = useUser();
  return (
    <TabPage title={t('common.tabs.Records')}>
      {user ? (
        <RecordTimeline email={user.email} />
      ) : (
        <SignInPrompt
          illustration={RecordsIllustration}
          title={t('records.guestTitle')}
          message={t('records.guestMessage')}
        />
      )}
    </TabPage>
  );
}
