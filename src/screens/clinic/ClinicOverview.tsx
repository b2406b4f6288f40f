import DoorClosed from 'lucide-react-native/icons/door-closed';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import type {ClinicRead, OpeningHoursOutput} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {IconLabel} from '../../components/IconLabel';
import {Column, Row} from '../../components/Layout';
import {SpecialtyPills} from '../../components/SpecialtyPills';
import {useNow} from '../../hooks/useNow';
import {getWallClock} from '../../utils/dates';
import {formatDistance, joinDetails} from '../../utils/format';
import {getOpeningPeriods} from '../../utils/openingHours';

function OpeningStatus({
  hours,
  timeZone,
}: {
  hours: OpeningHoursOutput;
  timeZone: string;
}) {
  const {t} = useTranslation();
  const {date, time} = getWallClock(useNow(), timeZone);
  const period = getOpeningPeriods(hours, date).find(({close}) => time < close);

  if (!period) {
    return t('clinic.closedNow');
  }
  if (time < period.open) {
    return t('clinic.opensAt', {time: period.open});
  }
  return (
    <>
      <AppText bold variant="secondary" color="success">
        {t('clinic.openNow')}
      </AppText>{' '}
      {t('clinic.openUntil', {time: period.close})}
    </>
  );
}

export function ClinicOverview({
  clinic,
  distanceMeters,
}: {
  clinic: ClinicRead;
  distanceMeters?: number;
}) {
  const {t} = useTranslation();
  return (
    <Column gap={10}>
      <Column>
        <AppText role="heading" variant="title">
          {clinic.name}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {clinic.openingHours && (
            <>
              <OpeningStatus
                hours={clinic.openingHours}
                timeZone={clinic.timeZone}
              />
              {' · '}
            </>
          )}
          {joinDetails(
            clinic.area,
            distanceMeters !== undefined && formatDistance(distanceMeters),
          )}
        </AppText>
      </Column>
      <SpecialtyPills specialties={clinic.specialties} />
      {(clinic.hasPrivateRoom || clinic.hasFemaleStaff) && (
        <Row wrap gap={16}>
          {clinic.hasPrivateRoom && (
            <IconLabel icon={DoorClosed} iconColor="primary" color="text">
              {t('clinic.privateRoom')}
            </IconLabel>
          )}
          {clinic.hasFemaleStaff && (
            <IconLabel icon={UserRound} iconColor="primary" color="text">
              {t('clinic.femalePractitioner')}
            </IconLabel>
          )}
        </Row>
      )}
    </Column>
  );
}
