import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {QuestionnaireRead} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {getWallClock} from '../../utils/dates';
import {formatDate} from '../../utils/format';
import {AnswerRow} from './AnswerRow';
import {getAnswerValues, isAnswered} from './answers';
import {listQuestions} from './questions';
import type {QuestionnaireFormState} from './useQuestionnaireForm';

type Props = {questionnaire: QuestionnaireRead; form: QuestionnaireFormState};

/** Offers the answers of `questionnaire` for the current step's unanswered questions. */
export function PreviousAnswersOffer({questionnaire, form}: Props) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const previousValues = getAnswerValues(questionnaire);
  const questions = listQuestions(form.step, form.values).filter(
    question =>
      question.isReusable &&
      isAnswered(question, previousValues) &&
      !isAnswered(question, form.values),
  );

  function applyAnswers() {
    closeSheet();
    for (const {name} of questions) {
      form.getFieldProps(name).onChange(previousValues[name]);
    }
  }

  if (questions.length === 0) {
    return null;
  }
  return (
    <>
      <Notice
        icon={ClipboardCheck}
        message={t('questionnaire.previous.offer', {
          date: formatDate(getWallClock(questionnaire.sentAt).date),
        })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('questionnaire.previous.title')}
        onClose={closeSheet}>
        <AppText color="textMuted">
          {t('questionnaire.previous.message')}
        </AppText>
        <View>
          {questions.map(question => (
            <AnswerRow
              key={question.name}
              question={question}
              values={previousValues}
            />
          ))}
        </View>
        {/* Not in the footer: the patient must scroll past every safety answer to accept them. */}
        <Button
          label={t('questionnaire.previous.use')}
          onPress={applyAnswers}
        />
        <Button
          variant="secondary"
          label={t('questionnaire.previous.dismiss')}
          onPress={closeSheet}
        />
      </Sheet>
    </>
  );
}
