import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useTranslation} from 'react-i18next';
import RecordsIllustration from '../../assets/illustrations/records.svg';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {FallbackScreen} from '../../components/FallbackScreen';
import {Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {CardListSkeleton} from '../../components/Skeleton';
import {useRecords} from '../../hooks/records';
import type {ScreenProps} from '../../navigation/routes';
import {formatDate} from '../../utils/format';
import {getTreatmentDate} from '../../utils/treatment';
import {BeforeAfterCard} from './BeforeAfterCard';
import {TreatmentCard} from './TreatmentCard';

export function RecordDetailScreen({
  navigation,
  route,
}: ScreenProps<'RecordDetail'>) {
  const {t} = useTranslation();
  const query = useRecords();

  if (!query.data) {
    return (
      <FallbackScreen
        title={t('records.detail.title')}
        query={query}
        skeleton={<CardListSkeleton />}
      />
    );
  }

  const record = query.data.find(({id}) => id === route.params.recordId);
  if (!record) {
    return (
      <Screen title={t('records.detail.title')}>
        <ScrollContent>
          <EmptyState
            illustration={RecordsIllustration}
            title={t('records.detail.unsharedTitle')}
            message={t('records.detail.unsharedMessage')}
            action={{label: t('common.close'), onPress: navigation.goBack}}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const {clinicId, staffId} = record;
  const menuId = record.menuId ?? undefined;
  return (
    <Screen
      title={formatDate(getTreatmentDate(record))}
      footer={
        <Row align="stretch">
          <Button
            variant="secondary"
            icon={MessageCircle}
            label={t('records.detail.ask')}
            requiresConnection
            onPress={() => navigation.navigate('ChatThread', {clinicId})}
          />
          <Button
            fill
            label={t('records.detail.bookAgain')}
            requiresConnection
            onPress={() =>
              navigation.navigate('SlotPicker', {clinicId, staffId, menuId})
            }
          />
        </Row>
      }>
      <ScrollContent>
        <ListCard>
          <ListRow
            leading={<Avatar subject={record.staff} size={44} />}
            title={record.staff.name}
            subtitle={record.clinic.name}
            onPress={() => navigation.navigate('ClinicDetail', {clinicId})}
          />
        </ListCard>
        <BeforeAfterCard record={record} />
        <TreatmentCard record={record} />
      </ScrollContent>
    </Screen>
  );
}
