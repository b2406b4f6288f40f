import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ChoiceField} from '../../components/ChoiceField';
import {PainSlider} from '../../components/PainSlider';
import {TextField} from '../../components/TextField';
import {getToday} from '../../utils/dates';
import {buildOptions} from './answerLabels';
import {BodyAreaField} from './BodyAreaField';
import {MultipleChoiceField} from './MultipleChoiceField';
import {OnsetField} from './OnsetField';
import {PurposeField} from './PurposeField';
import type {Question} from './questions';
import type {QuestionnaireFormState} from './useQuestionnaireForm';

type Props = {
  question: Question;
  form: QuestionnaireFormState;
  /** The clinic's zone, in which the server checks that the onset is not in the future. */
  timeZone: string;
};

export function QuestionField({question, form, timeZone}: Props) {
  const {t} = useTranslation();
  const {values, getFieldProps} = form;
  const title = t(`questionnaire.questions.${question.name}`);
  const label = question.isOptional
    ? t('questionnaire.optional', {label: title})
    : title;

  switch (question.kind) {
    case 'purpose':
      return <PurposeField {...getFieldProps(question.name)} label={label} />;
    case 'text':
      return (
        <TextField
          {...getFieldProps(question.name)}
          label={label}
          value={values[question.name] ?? ''}
          placeholder={t(`questionnaire.examples.${question.name}`)}
          multiline={question.multiline}
          returnKeyType={question.multiline ? 'default' : 'done'}
          characterLimit={question.multiline ? question.maxLength : undefined}
        />
      );
    case 'choice':
      return (
        <ChoiceField
          {...getFieldProps(question.name)}
          label={label}
          options={buildOptions(question.choices)}
        />
      );
    case 'multipleChoice':
      return (
        <MultipleChoiceField
          {...getFieldProps(question.name)}
          label={label}
          options={buildOptions(question.choices)}
        />
      );
    case 'onset':
      return (
        <OnsetField
          {...getFieldProps(question.name)}
          label={label}
          choices={question.choices}
          date={values.onsetDate}
          maximumDate={getToday(timeZone)}
          onChangeDate={getFieldProps('onsetDate').onChange}
        />
      );
    case 'pain':
      return (
        <Card>
          <PainSlider
            {...getFieldProps(question.name)}
            label={label}
            value={values.pain ?? null}
          />
        </Card>
      );
    case 'bodyAreas':
      return <BodyAreaField {...getFieldProps(question.name)} />;
  }
}
