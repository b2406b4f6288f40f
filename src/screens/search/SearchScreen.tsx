import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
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
import {useNow} from '../../hooks/useNow';
import {getWallClock, JAPAN_TIME_ZONE, type LocalDate} from '../../utils/dates';
import {FilterChips, type SearchFilters} from './FilterChips';
import {NearMeButton} from './NearMeButton';
import {SearchField} from './SearchField';
import {useSearchPosition} from './useSearchPosition';
import {VisitedClinics} from './VisitedClinics';

const TYPING_DELAY_MS = 250;

/** The screen stays mounted for days, so the chosen date can become a past one. */
function dropPastDate(filters: SearchFilters, today: LocalDate): SearchFilters {
  const isPast = filters.availableDate && filters.availableDate < today;
  return isPast ? {...filters, availableDate: undefined} : filters;
}

export function SearchScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [chosenFilters, setFilters] = useState<SearchFilters>({});
  const today = getWallClock(useNow(), JAPAN_TIME_ZONE).date;
  const filters = dropPastDate(chosenFilters, today);
  const {position, isLocating, togglePosition} = useSearchPosition();
  const debouncedText = useDebouncedValue(text.trim(), TYPING_DELAY_MS);
  const clinics = useClinicSearch({q: debouncedText, ...filters, ...position});
  const visitedClinics = useVisitedClinics();
  const showsVisitedClinics =
    !useIsOnline() && !clinics.data && visitedClinics.length > 0;
  const hasNoResults = clinics.data?.length === 0;

  useEffect(() => {
    if (hasNoResults) {
      AccessibilityInfo.announceForAccessibility(t('search.emptyTitle'));
    }
  }, [hasNoResults, t]);

  function clearFilters() {
    setText('');
    setFilters({});
  }

  function openClinic(clinic: ClinicCard) {
    navigation.navigate('ClinicDetail', {
      clinicId: clinic.id,
      distanceMeters: clinic.distanceMeters ?? undefined,
      female: filters.female,
      date: filters.sameDay ? today : filters.availableDate,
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
      headerContent={
        <SearchField
          value={text}
          isSearching={clinics.isPlaceholderData}
          onChange={setText}
        />
      }>
      {showsVisitedClinics ? (
        <VisitedClinics clinics={visitedClinics} />
      ) : (
        <QueryList
          // The header's controls work while the list is scrolled, and their results start at the top.
          key={`${debouncedText}/${Boolean(position)}`}
          query={clinics}
          header={
            <FilterChips
              filters={filters}
              today={today}
              onChange={setFilters}
            />
          }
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
