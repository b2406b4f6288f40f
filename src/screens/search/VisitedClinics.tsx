import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ClinicRead} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {ScrollContent} from '../../components/ScrollContent';

/** The clinics stored on the phone, shown in place of search results while offline. */
export function VisitedClinics({clinics}: {clinics: ClinicRead[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <AppText role="heading" variant="heading">
        {t('search.visited')}
      </AppText>
      <ListCard>
        {clinics.map(clinic => (
          <ListRow
            key={clinic.id}
            leading={<Avatar subject={clinic} shape="square" />}
            title={clinic.name}
            subtitle={clinic.area}
            onPress={() =>
              navigation.navigate('ClinicDetail', {clinicId: clinic.id})
            }
          />
        ))}
      </ListCard>
    </ScrollContent>
  );
}
