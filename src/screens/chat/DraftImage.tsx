import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Image, type ImageStyle, type StyleProp} from 'react-native';
import {transientQueryOptions} from '../../account/queryCache';
import {useDevice} from '../../context/DeviceContext';
import type {DraftPhoto} from '../../realtime/Outbox';
import {useTheme} from '../../theme/useTheme';

type Props = {photo: DraftPhoto; style: StyleProp<ImageStyle>};

export function DraftImage({photo: {path}, style}: Props) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {files} = useDevice();
  // The URI is not stored with the draft, because iOS moves the app's directory in an update.
  const {data: uri} = useQuery({
    queryKey: ['draftPhotos', path],
    queryFn: () => files.findFileUri(path),
    ...transientQueryOptions,
    networkMode: 'always',
  });
  return (
    <Image
      alt={t('chat.unsentPhoto')}
      source={uri ? {uri} : undefined}
      resizeMethod="resize"
      style={[{backgroundColor: colors.primaryTint}, style]}
    />
  );
}
