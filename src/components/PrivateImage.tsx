import ImageOff from 'lucide-react-native/icons/image-off';
import {useTranslation} from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {usePrivatePhoto, type PrivatePhoto} from '../hooks/privatePhotos';
import {useTheme} from '../theme/useTheme';
import {Icon} from './Icon';
import {Column} from './Layout';

type Props = {photo: PrivatePhoto; label: string; style: StyleProp<ViewStyle>};

/** A chat or record photo, shown from the account's files so that it also opens offline. */
export function PrivateImage({photo, label, style}: Props) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {data: uri, isFetching} = usePrivatePhoto(photo);
  const placeholder = isFetching ? (
    <ActivityIndicator color={colors.primary} />
  ) : (
    <Icon icon={ImageOff} size={28} color="linkText" />
  );

  return (
    <Column
      accessible
      role="img"
      aria-label={uri || isFetching ? label : t('common.photoUnavailable')}
      align="center"
      justify="center"
      style={[styles.frame, {backgroundColor: colors.primaryTint}, style]}>
      {uri ? (
        <Image source={{uri}} style={StyleSheet.absoluteFill} />
      ) : (
        placeholder
      )}
    </Column>
  );
}

const styles = StyleSheet.create({frame: {overflow: 'hidden'}});
