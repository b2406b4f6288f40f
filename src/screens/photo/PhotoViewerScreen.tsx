import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {BottomBar} from '../../components/BottomBar';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Column, Row} from '../../components/Layout';
import {TextButton} from '../../components/TextButton';
import {usePrivatePhoto} from '../../hooks/privatePhotos';
import type {ScreenProps, StackRoutes} from '../../navigation/routes';
import type {Theme} from '../../theme/tokens';
import {useStyles, useTheme} from '../../theme/useTheme';
import {ZoomableImage} from './ZoomableImage';

function PhotoContent({photo, label}: StackRoutes['PhotoViewer']) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const fullQuery = usePrivatePhoto(photo);
  // The previous screen stored the thumbnail, so it shows at once and also offline.
  const thumbnailQuery = usePrivatePhoto({
    ...photo,
    url: `${photo.url}?variant=thumbnail`,
  });
  const uri = fullQuery.data ?? thumbnailQuery.data;
  const retryButton = (
    <TextButton
      label={t('common.tryAgain')}
      color="toastAction"
      onPress={() => fullQuery.refetch()}
    />
  );

  if (uri) {
    return (
      <>
        <ZoomableImage uri={uri} label={label} />
        {fullQuery.isLoadingError && (
          <Column align="center">
            <AppText centered variant="secondary" color="onHeader">
              {t('chat.fullPhotoFailed')}
            </AppText>
            {retryButton}
          </Column>
        )}
      </>
    );
  }
  return (
    <Column fill align="center" justify="center" gap={8}>
      {fullQuery.isFetching ? (
        <ActivityIndicator
          size="large"
          color={colors.onHeader}
          aria-label={t('common.loading')}
        />
      ) : (
        <>
          <Icon icon={ImageOff} size={40} color="onHeader" />
          <AppText color="onHeader">{t('common.photoUnavailable')}</AppText>
          {retryButton}
        </>
      )}
    </Column>
  );
}

export function PhotoViewerScreen({
  route,
  navigation,
}: ScreenProps<'PhotoViewer'>) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <SafeAreaView style={styles.screen}>
      <Row gap={4} style={styles.bar}>
        <IconButton
          icon={X}
          size={26}
          color="onHeader"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
        <AppText bold role="heading" color="onHeader" numberOfLines={2}>
          {route.params.label}
        </AppText>
      </Row>
      <PhotoContent {...route.params} />
      <BottomBar />
    </SafeAreaView>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.photoBackdrop},
    bar: {padding: 4, paddingRight: 16},
  });
