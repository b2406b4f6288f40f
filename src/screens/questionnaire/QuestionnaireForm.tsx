import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import type {BookingRead} from '../../api/generated';
import {Button} from '../../components/Button';
import {IconLabel} from '../../components/IconLabel';
import {Row} from '../../components/Layout';
import {PageIntro} from '../../components/PageIntro';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {
  useLatestQuestionnaire,
  useSendQuestionnaire,
} from '../../hooks/questionnaires';
import {hideToast} from '../../utils/toasts';
import {buildRequest} from './answers';
import {PreviousAnswersOffer} from './PreviousAnswersOffer';
import {QuestionField} from './QuestionField';
import {listQuestions} from './questions';
import {StepHeader} from './StepHeader';
import {useQuestionnaireForm} from './useQuestionnaireForm';

export function QuestionnaireForm({booking}: {booking: BookingRead}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const form = useQuestionnaireForm(booking);
  const sending = useSendQuestionnaire(booking);
  const {data: previousQuestionnaire} = useLatestQuestionnaire();
  const {values, step, previousStep, nextStep, setStep} = form;
  const stepTitle = t(`questionnaire.steps.${step}.title`);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        // Android's and the header's back buttons dispatch GO_BACK; a swipe and Close dispatch POP.
        if (previousStep && event.data.action.type === 'GO_BACK') {
          event.preventDefault();
          setStep(previousStep);
        }
      }),
    [navigation, previousStep, setStep],
  );

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(stepTitle);
  }, [stepTitle]);

  // The Retry of a failed attempt is outdated after an edit, and once the answers prove to be sent.
  useEffect(() => hideToast, [values]);

  function submitStep() {
    if (!form.validateForm()) {
      return;
    }
    if (nextStep) {
      setStep(nextStep);
    } else {
      sending.submit(buildRequest(values));
    }
  }

  return (
    <Screen
      header={
        <StepHeader
          stepIndex={form.stepIndex}
          hasDraft={values.purpose !== undefined}
        />
      }
      footer={
        <Row align="stretch">
          {previousStep && (
            <Button
              variant="secondary"
              label={t('common.back')}
              onPress={() => setStep(previousStep)}
            />
          )}
          <Button
            fill
            label={t(nextStep ? 'questionnaire.next' : 'questionnaire.send')}
            requiresConnection={!nextStep}
            isPending={sending.isPending}
            onPress={submitStep}
          />
        </Row>
      }>
      <ScrollContent key={step} gap={18} rejectionCount={form.rejectionCount}>
        <PageIntro
          title={stepTitle}
          message={t(`questionnaire.steps.${step}.message`, {
            clinic: booking.clinic.name,
          })}
        />
        {previousQuestionnaire && (
          <PreviousAnswersOffer
            questionnaire={previousQuestionnaire}
            form={form}
          />
        )}
        {listQuestions(step, values).map(question => (
          <QuestionField
            key={question.name}
            question={question}
            form={form}
            timeZone={booking.clinic.timeZone}
          />
        ))}
        {!nextStep && (
          <IconLabel icon={Lock}>{t('questionnaire.finalNotice')}</IconLabel>
        )}
      </ScrollContent>
    </Screen>
  );
}
