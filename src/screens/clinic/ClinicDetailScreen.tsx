import ExternalLink from 'lucide-react-native/icons/external-link';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {FallbackScreen} from '../../components/FallbackScreen';
import {Column} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {CardListSkeleton, Skeleton} from '../../components/Skeleton';
import {useClinic} from '../../hooks/clinics';
import type {ScreenProps} from '../../navigation/routes';
import {CARD_GAP, radius, SCREEN_MARGIN, type Theme} from '../../theme/tokens';
import {useStyles} from '../../theme/useTheme';
import {formatMenuDetails} from '../../utils/format';
import {openMap} from '../../utils/maps';
import {ClinicHeader} from './ClinicHeader';
import {ClinicOverview} from './ClinicOverview';
import {OpeningHoursRow} from './OpeningHoursRow';
import {PhotoPager} from './PhotoPager';
import {StaffList} from './StaffList';

/** The scroll offset at which the photos have passed under the header. */
const HEADER_COLLAPSE_OFFSET = 130;

export function ClinicDetailScreen({
  navigation,
  route,
}: ScreenProps<'ClinicDetail'>) {
  const {clinicId, distanceMeters, female, date} = route.params;
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const query = useClinic(clinicId);
  const clinic = query.data;

  if (!clinic) {
    return (
      <FallbackScreen
        title={t('clinic.title')}
        query={query}
        skeleton={<ClinicSkeleton />}
      />
    );
  }

  const hasMenus = clinic.menus.length > 0;
  const openSlotPicker = (menuId?: string) =>
    navigation.navigate('SlotPicker', {clinicId, menuId, female, date});

  return (
    <Screen
      header={<ClinicHeader clinic={clinic} isCollapsed={isCollapsed} />}
      footer={
        <Button
          requiresConnection
          disabled={!hasMenus}
          label={t('clinic.book')}
          onPress={openSlotPicker}
        />
      }>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={event =>
          setIsCollapsed(
            event.nativeEvent.contentOffset.y > HEADER_COLLAPSE_OFFSET,
          )
        }>
        <PhotoPager photos={clinic.photos} />
        <Column gap={CARD_GAP} style={styles.body}>
          <ClinicOverview clinic={clinic} distanceMeters={distanceMeters} />
          <ListCard>
            <ListRow
              icon={MapPin}
              title={t('clinic.openInMap')}
              subtitle={clinic.address}
              actionIcon={ExternalLink}
              onPress={() => openMap(clinic)}
            />
            {clinic.openingHours && (
              <OpeningHoursRow
                hours={clinic.openingHours}
                timeZone={clinic.timeZone}
              />
            )}
          </ListCard>
          {clinic.staff.length > 0 && <StaffList staff={clinic.staff} />}
          <AppText role="heading" variant="heading">
            {t('clinic.menu')}
          </AppText>
          {hasMenus ? (
            <ListCard>
              {clinic.menus.map(menu => (
                <ListRow
                  key={menu.id}
                  title={menu.name}
                  subtitle={formatMenuDetails(menu)}
                  onPress={() => openSlotPicker(menu.id)}
                />
              ))}
            </ListCard>
          ) : (
            <Notice tone="neutral" message={t('clinic.noMenus')} />
          )}
        </Column>
      </ScrollView>
    </Screen>
  );
}

function ClinicSkeleton() {
  return (
    <>
      <Skeleton height={160} borderRadius={radius.card} />
      <Skeleton width="65%" height={28} />
      <Skeleton width="45%" />
      <CardListSkeleton imageSize={40} count={2} />
    </>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    body: {
      marginTop: -radius.sheet,
      padding: SCREEN_MARGIN,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.background,
    },
  });
