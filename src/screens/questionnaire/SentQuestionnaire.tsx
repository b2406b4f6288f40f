import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import type {BookingRead, QuestionnaireRead} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {TextButton} from '../../components/TextButton';
import {getWallClock} from '../../utils/dates';
import {formatDate} from '../../utils/format';
import {AnswerRow} from './AnswerRow';
import {getAnswerValues} from './answers';
import {listQuestions, STEPS} from './questions';
import {useQuestionnaireDraft} from './useQuestionnaireForm';

type Props = {booking: BookingRead; questionnaire: QuestionnaireRead};

export function SentQuestionnaire({booking, questionnaire}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {deleteDraft} = useQuestionnaireDraft(booking);
  const values = getAnswerValues(questionnaire);
  const sentMessage = t('questionnaire.sent', {
    clinic: booking.clinic.name,
    date: formatDate(getWallClock(questionnaire.sentAt).date),
  });

  // Deleting the draft here also covers a request whose response was lost.
  useEffect(deleteDraft, [deleteDraft]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(sentMessage);
  }, [sentMessage]);

  return (
    <Screen
      title={t('questionnaire.title')}
      footer={
        <Button label={t('questionnaire.done')} onPress={navigation.goBack} />
      }>
      <ScrollContent>
        <Notice tone="success" icon={CircleCheck} message={sentMessage} />
        {STEPS.map(step => (
          <ListCard key={step}>
            {listQuestions(step, values).map(question => (
              <AnswerRow
                key={question.name}
                question={question}
                values={values}
              />
            ))}
          </ListCard>
        ))}
        <AppText centered variant="secondary" color="textMuted">
          {t('questionnaire.sentHint')}
        </AppText>
        <TextButton
          icon={MessageCircle}
          label={t('questionnaire.messageClinic')}
          onPress={() =>
            navigation.navigate('ChatThread', {clinicId: booking.clinicId})
          }
        />
      </ScrollContent>
    </Screen>
  );
}
