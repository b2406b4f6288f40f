import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import SearchIllustration from '../../assets/illustrations/search.svg';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {FallbackScreen} from '../../components/FallbackScreen';
import {Column, Row} from '../../components/Layout';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {CardListSkeleton} from '../../components/Skeleton';
import {useClinic} from '../../hooks/clinics';
import type {ScreenProps} from '../../navigation/routes';
import {radius, type Theme} from '../../theme/tokens';
import {useStyles} from '../../theme/useTheme';
import {NextOpenTimes} from './NextOpenTimes';
import {StaffIntroduction} from './StaffIntroduction';

function Statistic({value, label}: {value: string; label: string}) {
  return (
    <Column fill accessible align="center">
      <AppText centered variant="heading">
        {value}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </Column>
  );
}

export function StaffProfileScreen({
  navigation,
  route,
}: ScreenProps<'StaffProfile'>) {
  const {clinicId, staffId} = route.params;
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const query = useClinic(clinicId);
  const clinic = query.data;
  const staff = clinic?.staff.find(member => member.id === staffId);
  const title = t('clinic.staff.title');

  if (!clinic) {
    return (
      <FallbackScreen
        title={title}
        query={query}
        skeleton={<CardListSkeleton count={2} />}
      />
    );
  }
  if (!staff) {
    return (
      <Screen title={title}>
        <ScrollContent>
          <EmptyState
            illustration={SearchIllustration}
            title={t('clinic.staff.goneTitle')}
            message={t('clinic.staff.goneMessage')}
            action={{
              label: t('clinic.book'),
              onPress: () => navigation.replace('SlotPicker', {clinicId}),
            }}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const [defaultMenu] = clinic.menus;
  return (
    <Screen
      title={title}
      footer={
        <Button
          requiresConnection
          disabled={!defaultMenu}
          label={t('clinic.staff.book')}
          onPress={() => navigation.navigate('SlotPicker', {clinicId, staffId})}
        />
      }>
      <ScrollContent>
        <View style={styles.headerExtension} />
        <Column align="center">
          <View style={styles.portrait}>
            <Avatar subject={staff} size={112} />
          </View>
          <AppText centered role="heading" variant="title">
            {staff.name}
          </AppText>
          <AppText bold centered variant="secondary" color="linkText">
            {clinic.name}
          </AppText>
        </Column>
        <Card padding={12}>
          <Row>
            <Statistic
              value={t('clinic.staff.years', {count: staff.years})}
              label={t('clinic.staff.inPractice')}
            />
            <View style={styles.rule} />
            <Statistic
              value={t(`clinic.staff.sexes.${staff.sex}`)}
              label={t('clinic.staff.sex')}
            />
          </Row>
        </Card>
        <StaffIntroduction staff={staff} />
        {defaultMenu && (
          <NextOpenTimes clinic={clinic} staff={staff} menu={defaultMenu} />
        )}
      </ScrollContent>
    </Screen>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    headerExtension: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      height: 64,
      borderBottomLeftRadius: radius.sheet,
      borderBottomRightRadius: radius.sheet,
      backgroundColor: colors.header,
    },
    portrait: {
      marginTop: -12,
      marginBottom: 6,
      padding: 4,
      borderRadius: radius.pill,
      backgroundColor: colors.card,
    },
    rule: {alignSelf: 'stretch', width: 1, backgroundColor: colors.border},
  });
