import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ConsentText} from '../../components/ConsentText';
import {IconLabel} from '../../components/IconLabel';
import {Column} from '../../components/Layout';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useUser} from '../../context/AccountContext';
import {getWallClock} from '../../utils/dates';
import {formatDatePart} from '../../utils/format';
import {ExportCard} from './ExportCard';

export function PrivacyScreen() {
  const {t} = useTranslation();
  const user = useUser();
  return (
    <Screen title={t('myPage.privacy.title')}>
      <ScrollContent>
        {user && <ExportCard />}
        <Card gap={16}>
          <Column gap={4}>
            <AppText role="heading" variant="heading">
              {t('auth.consent.title')}
            </AppText>
            {user && <ConsentDate consentedAt={user.consentedAt} />}
          </Column>
          <ConsentText />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

function ConsentDate({consentedAt}: {consentedAt: string}) {
  const {t} = useTranslation();
  const date = formatDatePart(getWallClock(consentedAt).date, 'dayWithYear');
  return (
    <IconLabel icon={CircleCheck} color="success">
      {t('myPage.privacy.consentedOn', {date})}
    </IconLabel>
  );
}
