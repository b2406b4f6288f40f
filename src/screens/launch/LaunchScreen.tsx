import {useTranslation} from 'react-i18next';
import {StatusBar} from 'react-native';
import Logo from '../../assets/logo.svg';
import {Column} from '../../components/Layout';
import {useTheme} from '../../theme/useTheme';

/** Continues the native launch screen while the stored account loads. */
export function LaunchScreen() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Column
      fill
      accessible
      aria-label={t('common.appName')}
      align="center"
      justify="center"
      style={{backgroundColor: colors.header}}>
      <StatusBar barStyle="light-content" />
      <Logo width={128} height={128} color={colors.onHeader} />
    </Column>
  );
}
