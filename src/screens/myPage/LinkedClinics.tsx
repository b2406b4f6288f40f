import {useNavigation} from '@react-navigation/native';
import Link2 from 'lucide-react-native/icons/link-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {LinkRead} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {ListCard} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {Skeleton} from '../../components/Skeleton';
import {useLinks} from '../../hooks/links';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';

export function LinkedClinics() {
  const {t} = useTranslation();
  const links = useLinks();
  useRefetchOnFocus(links.refetch);
  return (
    <Column gap={8}>
      <AppText bold role="heading" variant="secondary" color="textMuted">
        {t('myPage.links.title')}
      </AppText>
      <ListCard>
        {links.data?.length ? (
          links.data.map(link => <LinkRow key={link.id} link={link} />)
        ) : (
          <FallbackRow links={links} />
        )}
      </ListCard>
    </Column>
  );
}

function LinkRow({link}: {link: LinkRead}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {clinicId, clinic, progressEnabled, progressIntervalDays} = link;
  return (
    <ListRow
      leading={<Avatar subject={clinic} size={44} shape="square" />}
      title={clinic.name}
      subtitle={
        progressEnabled
          ? t('myPage.links.reportInterval', {count: progressIntervalDays})
          : clinic.area
      }
      onPress={() =>
        navigation.navigate(
          progressEnabled ? 'ProgressReport' : 'ClinicDetail',
          {clinicId},
        )
      }
    />
  );
}

/** The empty, offline, error or loading state, in the space of one row. */
function FallbackRow({links}: {links: ReturnType<typeof useLinks>}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  if (links.data) {
    return (
      <ListRow
        icon={Link2}
        title={t('myPage.links.emptyTitle')}
        subtitle={t('myPage.links.emptyMessage')}
      />
    );
  }
  if (!isOnline) {
    return (
      <ListRow
        icon={WifiOff}
        title={t('common.offlineTitle')}
        subtitle={t('common.offlineMessage')}
      />
    );
  }
  if (links.error && !links.isFetching) {
    return (
      <ListRow
        icon={RotateCw}
        title={t('common.loadFailed')}
        subtitle={t('common.tryAgain')}
        actionIcon={null}
        onPress={links.refetch}
      />
    );
  }
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      gap={12}
      style={styles.skeleton}>
      <Skeleton width={44} height={44} />
      <Column fill gap={8}>
        <Skeleton width="60%" />
        <Skeleton width="80%" height={14} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({skeleton: {paddingVertical: 10}});
