import type {Onset} from '../../api/generated';
import type {Option} from '../../components/OptionSheet';
import {getPainLevel, MAX_PAIN} from '../../components/PainSlider';
import {i18n} from '../../i18n';
import type {en} from '../../i18n/messages/questionnaire';
import {getChoiceLabel} from '../../utils/choiceLabels';
import type {LocalDate} from '../../utils/dates';
import {formatDate, joinDetails} from '../../utils/format';
import type {AnswerValues, Question} from './questions';

type Choice = keyof typeof en.choices;

export function formatChoice(choice: Choice): string {
  return i18n.t(`questionnaire.choices.${choice}`);
}

export function buildOptions<Value extends Choice>(
  choices: readonly Value[],
): Option<Value>[] {
  return choices.map(value => ({value, label: formatChoice(value)}));
}

export function formatOnset(onset: Onset, date?: LocalDate | null): string {
  return onset === 'exact_date' && date
    ? formatDate(date)
    : formatChoice(onset);
}

export function formatBodyArea(area: string): string {
  return getChoiceLabel(
    i18n.t('questionnaire.areas', {returnObjects: true}),
    area,
  );
}

function formatPain(score: number): string {
  return joinDetails(
    `${score}/${MAX_PAIN}`,
    i18n.t(`questionnaire.pain.${getPainLevel(score)}`),
  );
}

/** Returns undefined, null or an empty string for an unanswered question. */
export function formatAnswer(
  {kind, name}: Question,
  values: AnswerValues,
): string | null | undefined {
  switch (kind) {
    case 'text':
      return values[name];
    case 'purpose':
    case 'choice':
      return values[name] && formatChoice(values[name]);
    case 'multipleChoice':
      return joinDetails(...(values[name] ?? []).map(formatChoice));
    case 'onset':
      return values.onsetDate
        ? formatDate(values.onsetDate)
        : values.onset && formatChoice(values.onset);
    case 'pain':
      return values.pain === undefined ? undefined : formatPain(values.pain);
    case 'bodyAreas':
      return joinDetails(...(values.bodyAreas ?? []).map(formatBodyArea));
  }
}
