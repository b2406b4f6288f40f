import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ClinicCard} from '../api/generated';
import {useNow} from '../hooks/useNow';
import {radius, type Theme} from '../theme/tokens';
import {useStyles} from '../theme/useTheme';
import {getToday, getWallClock} from '../utils/dates';
import {
  formatDistance,
  formatRelativeDate,
  formatYen,
  formatZonedTime,
  joinDetails,
} from '../utils/format';
import {AppText} from './AppText';
import {Card} from './Card';
import {IconLabel} from './IconLabel';
import {Column, Row} from './Layout';
import {PublicImage} from './PublicImage';
import {Skeleton} from './Skeleton';
import {SpecialtyPills} from './SpecialtyPills';

const PHOTO_SIZE = 92;

function formatNextSlot(start: string, timeZone: string): string {
  const day = formatRelativeDate(
    getWallClock(start, timeZone).date,
    getToday(timeZone),
  );
  return `${day} ${formatZonedTime(start, timeZone)}`;
}

function NextOpenTime({clinic}: {clinic: ClinicCard}) {
  const {t} = useTranslation();
  const now = useNow();
  const {nextSlotStart, timeZone} = clinic;
  if (!nextSlotStart) {
    return <IconLabel icon={Clock}>{t('search.noOpenTimes')}</IconLabel>;
  }
  // A card that was stored for offline use can outlive its time.
  if (Date.parse(nextSlotStart) < now) {
    return (
      <IconLabel icon={Clock} color="linkText">
        {t('common.checkOpenTimes')}
      </IconLabel>
    );
  }
  return (
    <IconLabel icon={Clock} color="linkText">
      {t('search.next')}{' '}
      <AppText bold variant="secondary" color="linkText">
        {formatNextSlot(nextSlotStart, timeZone)}
      </AppText>
    </IconLabel>
  );
}

export function ClinicListCard({
  clinic,
  onPress,
}: {
  clinic: ClinicCard;
  onPress(): void;
}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {nextSlotStart, distanceMeters, minPriceYen} = clinic;
  return (
    <Card padding={12} gap={10} onPress={onPress}>
      <Row gap={12}>
        <PublicImage url={clinic.thumbnailUrl} style={styles.photo} />
        <Column fill gap={4}>
          <AppText bold numberOfLines={2} style={styles.name}>
            {clinic.name}
          </AppText>
          <IconLabel icon={MapPin}>
            {joinDetails(
              clinic.area,
              distanceMeters !== null && formatDistance(distanceMeters),
            )}
          </IconLabel>
          <SpecialtyPills specialties={clinic.specialties} />
        </Column>
      </Row>
      <Row style={[styles.availability, !nextSlotStart && styles.unavailable]}>
        <Column fill>
          <NextOpenTime clinic={clinic} />
        </Column>
        {minPriceYen !== null && (
          <AppText variant="secondary">
            {t('search.priceFrom', {price: formatYen(minPriceYen)})}
          </AppText>
        )}
      </Row>
    </Card>
  );
}

export function ClinicListSkeleton() {
  return [0, 1, 2].map(index => (
    <Card key={index} padding={12} gap={10}>
      <Row gap={12}>
        <Skeleton width={PHOTO_SIZE} height={PHOTO_SIZE} />
        <Column fill gap={10}>
          <Skeleton width="80%" height={18} />
          <Skeleton width="60%" height={14} />
          <Skeleton width="40%" height={20} />
        </Column>
      </Row>
      <Skeleton height={38} />
    </Card>
  ));
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    photo: {
      width: PHOTO_SIZE,
      height: PHOTO_SIZE,
      borderRadius: radius.control,
    },
    name: {fontSize: 17},
    availability: {
      paddingHorizontal: 12,
      paddingVertical: 9,
      borderRadius: radius.timeButton,
      backgroundColor: colors.primaryTint,
    },
    unavailable: {backgroundColor: colors.fillBackground},
  });
