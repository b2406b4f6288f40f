import Hourglass from 'lucide-react-native/icons/hourglass';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import SuccessIllustration from '../../assets/illustrations/success.svg';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FocusedStatusBar} from '../../components/FocusedStatusBar';
import {Column} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useSignedInUser} from '../../hooks/profile';
import type {ScreenProps} from '../../navigation/routes';
import {useNotificationPrompt} from '../../reminders/useNotificationPrompt';
import {formatBookingResult, formatPractitioner} from '../../utils/bookings';
import {formatDateTime, joinDetails} from '../../utils/format';
import {QuestionnairePrompt} from './QuestionnairePrompt';

export function BookingResultScreen({
  navigation,
  route,
}: ScreenProps<'BookingResult'>) {
  const {booking} = route.params;
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {isVerified} = useSignedInUser();
  useNotificationPrompt();

  return (
    <Screen header={<View style={{height: insets.top}} />}>
      <FocusedStatusBar />
      <ScrollContent padding={24}>
        <Column gap={24} justify="center" style={styles.content}>
          <Column align="center" gap={6}>
            <SuccessIllustration aria-hidden width={220} height={165} />
            <AppText centered role="heading" variant="title">
              {formatBookingResult(booking)}
            </AppText>
            <AppText centered color="textMuted">
              {joinDetails(
                formatDateTime(booking.start, booking.clinic.timeZone),
                formatPractitioner(booking),
              )}
              {'\n'}
              {booking.clinic.name}
            </AppText>
          </Column>
          {booking.status === 'requested' && (
            <Notice
              tone="warning"
              icon={Hourglass}
              message={t(
                isVerified
                  ? 'booking.result.answerByMail'
                  : 'booking.result.answerInApp',
              )}
            />
          )}
          {booking.questionnaireSentAt ? (
            <Button
              label={t('booking.result.done')}
              onPress={navigation.goBack}
            />
          ) : (
            <QuestionnairePrompt
              onAccept={() =>
                navigation.replace('Questionnaire', {bookingId: booking.id})
              }
              onDismiss={navigation.goBack}
            />
          )}
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
