import {useTranslation} from 'react-i18next';
import type {StaffRead} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {Pill} from '../../components/Pill';

export function StaffIntroduction({staff}: {staff: StaffRead}) {
  const {t} = useTranslation();
  const hasSpecialties = staff.specialties.length > 0;
  const hasBio = staff.bio !== '';
  if (!hasSpecialties && !hasBio) {
    return null;
  }
  return (
    <Card>
      {hasSpecialties && (
        <Column gap={8}>
          <AppText bold role="heading">
            {t('clinic.staff.specialties')}
          </AppText>
          <Row wrap>
            {staff.specialties.map(specialty => (
              <Pill key={specialty} label={specialty} />
            ))}
          </Row>
        </Column>
      )}
      {hasBio && (
        <Column gap={6}>
          <AppText bold role="heading">
            {t('clinic.staff.about')}
          </AppText>
          <AppText>{staff.bio}</AppText>
        </Column>
      )}
    </Card>
  );
}
