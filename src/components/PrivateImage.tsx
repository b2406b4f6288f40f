import {useTranslation} from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Logo from '../assets/logo.svg';
import {usePrivatePhoto, type PrivatePhoto} from '../hooks/privatePhotos';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Column} from './Layout';

const LOGO_SIZE = 56;

type Props = {photo: PrivatePhoto; label: string; style: StyleProp<ViewStyle>};

/** A photo that is shown from the account's files so that it also opens offline. */
export function PrivateImage({photo, label, style}: Props) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {data: uri, isFetching} = usePrivatePhoto(photo);
  const placeholder = isFetching ? (
    <ActivityIndicator color={colors.primary} />
  ) : (
    <>
      <Logo width={LOGO_SIZE} height={LOGO_SIZE} color={colors.primary} />
      <AppText
        centered
        variant="caption"
        color="linkText"
        style={styles.caption}>
        {t('common.photoUnavailable')}
      </AppText>
    </>
  );

  return (
    <Column
      accessible
      role="img"
      aria-label={uri || isFetching ? label : t('common.photoUnavailable')}
      align="center"
      justify="center"
      gap={4}
      style={[styles.frame, {backgroundColor: colors.primaryTint}, style]}>
      {uri ? (
        <Image source={{uri}} style={StyleSheet.absoluteFill} />
      ) : (
        placeholder
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
  caption: {paddingHorizontal: 8},
});
