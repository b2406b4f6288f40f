import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MediaRead} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Column} from '../../components/Layout';
import {PrivateImage} from '../../components/PrivateImage';
import {Touchable} from '../../components/Touchable';
import {useUploadPercent} from '../../hooks/outbox';
import type {OutboxMessage} from '../../realtime/Outbox';
import {radius, type Theme} from '../../theme/tokens';
import {useStyles} from '../../theme/useTheme';
import {DraftImage} from './DraftImage';

const MAX_SIDE = 210;
const MIN_SIDE = 96;

type Size = {width: number; height: number};

function getDisplaySize({width, height}: Size): Size {
  const scale = MAX_SIDE / Math.max(width, height, 1);
  return {
    width: Math.max(width * scale, MIN_SIDE),
    height: Math.max(height * scale, MIN_SIDE),
  };
}

type SentPhotoProps = {media: MediaRead | null; senderName: string};

export function SentPhoto({media, senderName}: SentPhotoProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const label = t('chat.photoFrom', {senderName});
  if (!media) {
    return null;
  }
  return (
    <Touchable
      aria-label={label}
      onPress={() =>
        navigation.navigate('PhotoViewer', {
          photo: {url: media.url, directory: 'chat'},
          label,
        })
      }>
      <PrivateImage
        photo={{url: media.thumbnailUrl, directory: 'chat'}}
        label={label}
        style={[styles.photo, getDisplaySize(media)]}
      />
    </Touchable>
  );
}

export function UnsentPhoto({message}: {message: OutboxMessage}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const percent = useUploadPercent(message);
  if (!message.photo) {
    return null;
  }
  return (
    <View>
      <DraftImage
        photo={message.photo}
        style={[styles.photo, getDisplaySize(message.photo)]}
      />
      {message.status === 'sending' && (
        <Column
          accessible
          role="progressbar"
          aria-label={t('chat.uploading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          justify="center"
          gap={8}
          style={[StyleSheet.absoluteFill, styles.overlay]}>
          <AppText bold centered color="onHeader">
            {percent}%
          </AppText>
          <View>
            <View style={[styles.bar, styles.track]} />
            <View style={[styles.bar, {width: `${percent}%`}]} />
          </View>
        </Column>
      )}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    photo: {
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.border,
    },
    overlay: {
      paddingHorizontal: 24,
      borderRadius: radius.card,
      backgroundColor: colors.scrim,
    },
    track: {position: 'absolute', width: '100%', opacity: 0.4},
    bar: {
      height: 4,
      borderRadius: radius.pill,
      backgroundColor: colors.onHeader,
    },
  });
