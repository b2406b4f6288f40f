import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import RecordsIllustration from '../../assets/illustrations/records.svg';
import SuccessIllustration from '../../assets/illustrations/success.svg';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {FallbackScreen} from '../../components/FallbackScreen';
import {IconLabel} from '../../components/IconLabel';
import {Column} from '../../components/Layout';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {CardListSkeleton} from '../../components/Skeleton';
import {useLinks} from '../../hooks/links';
import {useNow} from '../../hooks/useNow';
import type {ScreenProps} from '../../navigation/routes';
import {getReportStatus} from '../../utils/treatment';
import {ReportForm} from './ReportForm';
import {ReportHistory} from './ReportHistory';

function AlreadySentFooter() {
  const {t} = useTranslation();
  return (
    <>
      <Column align="center">
        <IconLabel bold icon={CircleCheck} color="success">
          {t('progress.alreadySent')}
        </IconLabel>
      </Column>
      <Button disabled label={t('progress.send')} onPress={() => {}} />
    </>
  );
}

export function ProgressReportScreen({
  navigation,
  route,
}: ScreenProps<'ProgressReport'>) {
  const {t} = useTranslation();
  const {clinicId} = route.params;
  const now = useNow();
  const query = useLinks();
  const title = t('progress.title');

  if (!query.data) {
    return (
      <FallbackScreen
        title={title}
        query={query}
        skeleton={<CardListSkeleton />}
      />
    );
  }

  const link = query.data.find(item => item.clinicId === clinicId);
  if (!link?.progressEnabled) {
    return (
      <Screen title={title}>
        <ScrollContent>
          <EmptyState
            illustration={RecordsIllustration}
            title={t('progress.offTitle')}
            message={t('progress.offMessage')}
            action={{label: t('common.close'), onPress: navigation.goBack}}
          />
          <ReportHistory clinicId={clinicId} />
        </ScrollContent>
      </Screen>
    );
  }

  if (getReportStatus(link, now) === 'sentToday') {
    return (
      <Screen title={title} footer={<AlreadySentFooter />}>
        <ScrollContent>
          <EmptyState
            illustration={SuccessIllustration}
            title={t('progress.thanksTitle')}
            message={t('progress.thanksMessage', {clinic: link.clinic.name})}
          />
          <ReportHistory clinicId={clinicId} />
        </ScrollContent>
      </Screen>
    );
  }

  return <ReportForm link={link} />;
}
