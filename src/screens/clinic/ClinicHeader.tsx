import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import type {ClinicRead} from '../../api/generated';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Layout';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SCREEN_MARGIN} from '../../theme/tokens';
import {useTheme} from '../../theme/useTheme';
import {FavoriteButton} from './FavoriteButton';

/** Darkens the top of the photos, so that the light status bar stays readable. */
function StatusBarGradient({hasPhotos}: {hasPhotos: boolean}) {
  const {colors} = useTheme();
  const color = hasPhotos ? colors.photoBackdrop : colors.header;
  return (
    <View style={styles.gradient}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="statusBarGradient" x1="0" y1="0" x2="0" y2="1">
            <Stop
              offset="0"
              stopColor={color}
              stopOpacity={hasPhotos ? 0.5 : 1}
            />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#statusBarGradient)" />
      </Svg>
    </View>
  );
}

/** Floats over the photos, and becomes the standard header once they have scrolled away. */
export function ClinicHeader({
  clinic,
  isCollapsed,
}: {
  clinic: ClinicRead;
  isCollapsed: boolean;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  if (isCollapsed) {
    return (
      <View style={styles.overlay}>
        <ScreenHeader
          title={clinic.name}
          trailing={<FavoriteButton clinicId={clinic.id} />}
        />
      </View>
    );
  }
  return (
    <Row
      justify="space-between"
      style={[styles.overlay, styles.buttons, {paddingTop: insets.top + 4}]}>
      <StatusBarGradient hasPhotos={clinic.photos.length > 0} />
      <IconButton
        icon={ChevronLeft}
        background="card"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <FavoriteButton isOverPhoto clinicId={clinic.id} />
    </Row>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  buttons: {paddingHorizontal: SCREEN_MARGIN},
  gradient: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
});
