import {useTranslation} from 'react-i18next';
import SearchIllustration from '../../assets/illustrations/search.svg';
import {
  ClinicListCard,
  ClinicListSkeleton,
} from '../../components/ClinicListCard';
import {FindClinicPrompt} from '../../components/FindClinicPrompt';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import {useFavoriteClinics} from '../../hooks/favorites';
import type {ScreenProps} from '../../navigation/routes';

export function FavoriteClinicsScreen({
  navigation,
}: ScreenProps<'FavoriteClinics'>) {
  const {t} = useTranslation();
  const query = useFavoriteClinics();
  return (
    <Screen title={t('favorites.title')}>
      <QueryList
        query={query}
        renderItem={clinic => (
          <ClinicListCard
            clinic={clinic}
            onPress={() =>
              navigation.navigate('ClinicDetail', {clinicId: clinic.id})
            }
          />
        )}
        skeleton={<ClinicListSkeleton />}
        empty={
          <FindClinicPrompt
            illustration={SearchIllustration}
            title={t('favorites.emptyTitle')}
            message={t('favorites.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
