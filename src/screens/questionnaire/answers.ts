import type {QuestionnaireRead, QuestionnaireWrite} from '../../api/generated';
import type {FieldErrors} from '../../hooks/useForm';
import {i18n} from '../../i18n';
import {validateLength, type ValidationMessage} from '../../utils/validation';
import {
  listQuestions,
  STEPS,
  type AnswerValues,
  type Question,
  type Step,
} from './questions';

export function isAnswered({name}: Question, values: AnswerValues): boolean {
  const value = values[name];
  if (typeof value === 'string') {
    return value.trim() !== '';
  }
  return Array.isArray(value)
    ? value.length > 0
    : value !== undefined && value !== null;
}

function validateAnswer(
  question: Question,
  values: AnswerValues,
): ValidationMessage {
  if (!question.isOptional && !isAnswered(question, values)) {
    return i18n.t('questionnaire.required');
  }
  if (question.kind === 'text') {
    return validateLength(values[question.name] ?? '', question.maxLength);
  }
}

export function validateStep(
  step: Step,
  values: AnswerValues,
): FieldErrors<AnswerValues> {
  return Object.fromEntries(
    listQuestions(step, values).map(question => [
      question.name,
      validateAnswer(question, values),
    ]),
  );
}

/** Leaves out the answers of other purposes. `values` must have passed `validateStep` for every step. */
export function buildRequest(values: AnswerValues): QuestionnaireWrite {
  const questions = STEPS.flatMap(step => listQuestions(step, values));
  const askedValues: AnswerValues = Object.fromEntries(
    questions.map(({name}) => [name, values[name]]),
  );
  const {purpose, pain, bodyAreas, ...answers} = askedValues;
  const onsetDate = values.onset === 'exact_date' ? values.onsetDate : null;
  return {
    purpose,
    pain,
    bodyAreas,
    answers: {...answers, onsetDate},
  } as QuestionnaireWrite;
}

export function getAnswerValues({
  purpose,
  pain,
  bodyAreas,
  answers,
}: QuestionnaireRead): AnswerValues {
  return {purpose, pain, bodyAreas, ...answers};
}

export function toggleChoice<Choice>(
  choices: Choice[],
  choice: Choice,
): Choice[] {
  return choices.includes(choice)
    ? choices.filter(other => other !== choice)
    : [...choices, choice];
}
