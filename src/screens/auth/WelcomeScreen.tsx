import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Globe from 'lucide-react-native/icons/globe';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Logo from '../../assets/logo.svg';
import WelcomeIllustration from '../../assets/welcome.svg';
import {AppText} from '../../components/AppText';
import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Column, Row} from '../../components/Layout';
import {ScrollContent} from '../../components/ScrollContent';
import {TextButton} from '../../components/TextButton';
import {getLanguage, LANGUAGE_NAMES, saveLanguage} from '../../i18n';
import type {ScreenProps} from '../../navigation/routes';
import {radius, SCREEN_MARGIN, type Theme} from '../../theme/tokens';
import {useStyles, useTheme} from '../../theme/useTheme';
import {SignInForm} from './SignInForm';

const FORM_HEIGHT = 470;
const MIN_ILLUSTRATION_HEIGHT = 190;

export function WelcomeScreen({navigation}: ScreenProps<'Welcome'>) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const otherLanguage = getLanguage() === 'ja' ? 'en' : 'ja';
  const isOpenedByGuest = navigation.getState().routes[0]?.name === 'Home';

  function continueAsGuest() {
    if (isOpenedByGuest) {
      navigation.goBack();
    } else {
      navigation.replace('Home');
    }
  }

  return (
    <View style={[styles.screen, {paddingBottom: insets.bottom}]}>
      <ScrollContent gap={0} padding={0}>
        <WelcomeIllustration
          aria-hidden
          width={width}
          height={Math.max(MIN_ILLUSTRATION_HEIGHT, height - FORM_HEIGHT)}
          preserveAspectRatio="xMidYMid slice"
        />
        {isOpenedByGuest && (
          <IconButton
            icon={ChevronLeft}
            background="card"
            label={t('common.back')}
            onPress={continueAsGuest}
            style={[styles.backButton, {top: insets.top + 4}]}
          />
        )}
        <Column gap={12} style={styles.panel}>
          <Column gap={2}>
            <Row>
              <Logo aria-hidden width={44} height={44} color={colors.primary} />
              <AppText role="heading" variant="title" style={styles.appName}>
                {t('common.appName')}
              </AppText>
            </Row>
            <AppText color="textMuted">
              {t(isOpenedByGuest ? 'auth.signInToContinue' : 'auth.tagline')}
            </AppText>
          </Column>
          <SignInForm
            onForgotPassword={email =>
              navigation.navigate('ResetPassword', {email})
            }
          />
          <Button
            variant="secondary"
            label={t('auth.createAccount')}
            onPress={() => navigation.navigate('SignUp')}
          />
          <Row wrap justify="space-between">
            <TextButton
              label={t(isOpenedByGuest ? 'auth.notNow' : 'auth.lookAround')}
              onPress={continueAsGuest}
            />
            <TextButton
              icon={Globe}
              color="textMuted"
              label={LANGUAGE_NAMES[otherLanguage]}
              onPress={() => saveLanguage(otherLanguage)}
            />
          </Row>
        </Column>
      </ScrollContent>
      <BottomBar />
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.card},
    backButton: {position: 'absolute', left: SCREEN_MARGIN},
    panel: {
      marginTop: -radius.sheet,
      paddingHorizontal: 24,
      paddingTop: 20,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.card,
    },
    appName: {fontSize: 28, lineHeight: 36},
  });
