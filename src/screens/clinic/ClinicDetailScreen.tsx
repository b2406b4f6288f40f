import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import type {MenuRead} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {FallbackScreen} from '../../components/FallbackScreen';
import {Column, Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {CardListSkeleton, Skeleton} from '../../components/Skeleton';
import {useClinic} from '../../hooks/clinics';
import type {ScreenProps} from '../../navigation/routes';
import {useRequireSignIn} from '../../navigation/useRequireSignIn';
import {CARD_GAP, radius, SCREEN_MARGIN, type Theme} from '../../theme/tokens';
import {useStyles} from '../../theme/useTheme';
import {formatMenuDetails} from '../../utils/format';
import {ClinicCoupons} from './ClinicCoupons';
import {ClinicHeader} from './ClinicHeader';
import {ClinicOverview} from './ClinicOverview';
import {MapRow} from './MapRow';
import {OpeningHoursRow} from './OpeningHoursRow';
import {PhotoPager} from './PhotoPager';
import {StaffList} from './StaffList';

/** The scroll offset at which the photos have passed under the header. */
const HEADER_COLLAPSE_OFFSET = 130;

function findShortestMenu(menus: MenuRead[]): MenuRead | undefined {
  return [...menus].sort((first, second) => first.minutes - second.minutes)[0];
}

export function ClinicDetailScreen({
  navigation,
  route,
}: ScreenProps<'ClinicDetail'>) {
  const {clinicId, distanceMeters, female, date} = route.params;
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const requireSignIn = useRequireSignIn();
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
  // Search found a time on `date` for the shortest menu, and a longer one may not fit.
  const menuId = date ? findShortestMenu(clinic.menus)?.id : undefined;
  const openSlotPicker = (choice?: {menuId?: string; couponId?: string}) =>
    navigation.navigate('SlotPicker', {
      clinicId,
      female,
      date,
      menuId,
      ...choice,
    });
  const openChat = () =>
    requireSignIn(() => navigation.navigate('ChatThread', {clinicId}));

  return (
    <Screen
      header={<ClinicHeader clinic={clinic} isCollapsed={isCollapsed} />}
      footer={
        <Row gap={10} align="stretch">
          <Button
            fill
            requiresConnection
            variant="secondary"
            icon={MessageCircle}
            label={t('clinic.ask')}
            onPress={openChat}
          />
          <Button
            fill
            requiresConnection
            disabled={!hasMenus}
            label={t('clinic.book')}
            onPress={() => openSlotPicker()}
          />
        </Row>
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
            <MapRow clinic={clinic} />
            {clinic.openingHours && (
              <OpeningHoursRow
                hours={clinic.openingHours}
                timeZone={clinic.timeZone}
              />
            )}
          </ListCard>
          {clinic.staff.length > 0 && <StaffList staff={clinic.staff} />}
          <ClinicCoupons
            clinicId={clinicId}
            onSelect={couponId => openSlotPicker({couponId})}
          />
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
                  onPress={() => openSlotPicker({menuId: menu.id})}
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
