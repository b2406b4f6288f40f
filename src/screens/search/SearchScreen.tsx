import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClinicCard} from '../../api/generated';
import SearchIllustration from '../../assets/illustrations/search.svg';
import {
  ClinicListCard,
  ClinicListSkeleton,
} from '../../components/ClinicListCard';
import {EmptyState} from '../../components/EmptyState';
import {QueryList} from '../../components/QueryList';
import {TabPage} from '../../components/TabPage';
import {useClinicSearch, useVisitedClinics} from '../../hooks/clinics';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useIsOnline} from '../../hooks/useIsOnline';
import {FilterChips, type SearchFilters} from './FilterChips';
import {NearMeButton} from './NearMeButton';
import {SearchField} from './SearchField';
import {useSearchPosition} from './useSearchPosition';
import {VisitedClinics} from './VisitedClinics';

const TYPING_DELAY_MS = 250;

export function SearchScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({});
  const {position, isLocating, togglePosition} = useSearchPosition();
  const debouncedText = useDebouncedValue(text.trim(), TYPING_DELAY_MS);
  const clinics = useClinicSearch({q: debouncedText, ...filters, ...position});
  const visitedClinics = useVisitedClinics();
  const showsVisitedClinics =
    !useIsOnline() && !clinics.data && visitedClinics.length > 0;

  function clearFilters() {
    setText('');
    setFilters({});
  }

  function openClinic(clinic: ClinicCard) {
    navigation.navigate('ClinicDetail', {
      clinicId: clinic.id,
      distanceMeters: clinic.distanceMeters ?? undefined,
      female: filters.female,
      date: filters.availableDate,
    });
  }

  return (
    <TabPage
      title={t('common.findClinic')}
      headerAction={
        <NearMeButton
          isActive={Boolean(position)}
          isLocating={isLocating}
          onPress={togglePosition}
        />
      }
      headerContent={<SearchField value={text} onChange={setText} />}>
      {showsVisitedClinics ? (
        <VisitedClinics clinics={visitedClinics} />
      ) : (
        <QueryList
          query={clinics}
          header={<FilterChips filters={filters} onChange={setFilters} />}
          renderItem={clinic => (
            <ClinicListCard
              clinic={clinic}
              onPress={() => openClinic(clinic)}
            />
          )}
          skeleton={<ClinicListSkeleton />}
          empty={
            <EmptyState
              illustration={SearchIllustration}
              title={t('search.emptyTitle')}
              message={t('search.emptyMessage')}
              action={{label: t('search.clearFilters'), onPress: clearFilters}}
            />
          }
        />
      )}
    </TabPage>
  );
}
