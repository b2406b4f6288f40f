import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsOnline} from '../hooks/useIsOnline';
import type {Theme} from '../theme/tokens';
import {useStyles} from '../theme/useTheme';
import {IconLabel} from './IconLabel';

export function OfflineBanner() {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  if (useIsOnline()) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.banner}>
      <IconLabel bold icon={WifiOff} color="onToast">
        {t('common.offline')}
      </IconLabel>
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    banner: {alignItems: 'center', padding: 9, backgroundColor: colors.toast},
  });
