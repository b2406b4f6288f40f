import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {
  PhotoLabel,
  RecordPhotoRead,
  RecordRead,
} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {PrivateImage} from '../../components/PrivateImage';
import {Touchable} from '../../components/Touchable';
import {radius, type Theme} from '../../theme/tokens';
import {useStyles} from '../../theme/useTheme';
import {SERIES_COLORS} from './chart/SeriesMarker';
import {PainScore} from './PainScore';

function PhotoButton({photo}: {photo: RecordPhotoRead}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const label = t(`records.detail.photos.${photo.label}`);
  return (
    <Touchable
      aria-label={label}
      onPress={() =>
        navigation.navigate('PhotoViewer', {
          photo: {url: photo.url, directory: 'records'},
          label,
        })
      }>
      <PrivateImage
        photo={{url: photo.thumbnailUrl, directory: 'records'}}
        label={label}
        style={styles.photo}
      />
    </Touchable>
  );
}

type StageProps = {
  stage: PhotoLabel;
  pain: number | null;
  recordPhotos: RecordPhotoRead[];
};

function StageColumn({stage, pain, recordPhotos}: StageProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const photos = recordPhotos.filter(photo => photo.label === stage);
  return (
    <Column fill gap={8}>
      <Row wrap justify="space-between" align="baseline" style={styles.caption}>
        <AppText bold variant="secondary">
          {t(`records.detail.stages.${stage}`)}
        </AppText>
        <PainScore pain={pain} color={SERIES_COLORS[stage]} />
      </Row>
      {photos.map((photo, index) => (
        <PhotoButton key={index} photo={photo} />
      ))}
      {photos.length === 0 && recordPhotos.length > 0 && (
        <Column justify="center" style={styles.photo}>
          <AppText centered variant="secondary" color="textMuted">
            {t('records.detail.noPhoto')}
          </AppText>
        </Column>
      )}
    </Column>
  );
}

export function BeforeAfterCard({record}: {record: RecordRead}) {
  const {photos, painBefore, painAfter} = record;
  if (photos.length === 0 && painBefore === null && painAfter === null) {
    return null;
  }
  return (
    <Card padding={12}>
      <Row align="flex-start" gap={12}>
        <StageColumn stage="before" pain={painBefore} recordPhotos={photos} />
        <StageColumn stage="after" pain={painAfter} recordPhotos={photos} />
      </Row>
    </Card>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    caption: {paddingHorizontal: 4},
    photo: {
      aspectRatio: 0.85,
      borderRadius: radius.control,
      backgroundColor: colors.primaryTint,
    },
  });
