import type {
  IllnessAnswersInput,
  QuestionnaireWrite,
  SportsAnswersInput,
  UpkeepBeautyAnswersInput,
  VisitPurpose,
} from '../../api/generated';

/** The answers so far. Those of every purpose are kept, so changing the purpose loses nothing. */
export type AnswerValues = Partial<
  Omit<QuestionnaireWrite, 'answers'> &
    IllnessAnswersInput &
    UpkeepBeautyAnswersInput &
    SportsAnswersInput
>;

type TextName = 'complaint' | 'sport' | 'position' | 'history' | 'medications';
type ChoiceName =
  | 'medicalCare'
  | 'pregnancy'
  | 'pacemaker'
  | 'bloodThinners'
  | 'metalAllergy'
  | 'fainting';
type AnswerOf<Name extends keyof AnswerValues> = NonNullable<
  AnswerValues[Name]
>;

export type Question = {
  /** Asks the question only for this purpose. */
  purpose?: VisitPurpose;
  isOptional?: boolean;
  /** Offers the answer of the previous questionnaire. */
  isReusable?: boolean;
} & (
  | {kind: 'text'; name: TextName; maxLength: number; multiline?: boolean}
  | {kind: 'choice'; name: ChoiceName; choices: readonly AnswerOf<ChoiceName>[]}
  | {
      kind: 'multipleChoice';
      name: 'beautyConcerns';
      choices: AnswerOf<'beautyConcerns'>;
    }
  | {kind: 'onset'; name: 'onset'; choices: AnswerOf<'onset'>[]}
  | {kind: 'purpose'; name: 'purpose'}
  | {kind: 'pain'; name: 'pain'}
  | {kind: 'bodyAreas'; name: 'bodyAreas'}
);

export const STEPS = ['purpose', 'complaint', 'body', 'health'] as const;

export type Step = (typeof STEPS)[number];

const SHORT_TEXT = {kind: 'text', maxLength: 100} as const;
const LONG_TEXT = {kind: 'text', maxLength: 1000, multiline: true} as const;
const SAFETY_CHOICE = {
  kind: 'choice',
  choices: ['yes', 'no', 'not_sure'],
} as const;

const QUESTIONS: Record<Step, Question[]> = {
  purpose: [{kind: 'purpose', name: 'purpose'}],
  complaint: [
    {...SHORT_TEXT, name: 'sport', purpose: 'sports'},
    {...SHORT_TEXT, name: 'position', purpose: 'sports', isOptional: true},
    {...LONG_TEXT, name: 'complaint'},
    {
      kind: 'multipleChoice',
      name: 'beautyConcerns',
      purpose: 'upkeep_beauty',
      isOptional: true,
      choices: [
        'sagging',
        'wrinkles',
        'dullness',
        'puffiness',
        'dark_circles',
        'skin_trouble',
      ],
    },
    {
      kind: 'onset',
      name: 'onset',
      choices: [
        'within_week',
        'within_month',
        'within_six_months',
        'earlier',
        'unknown',
        'no_symptoms',
        'exact_date',
      ],
    },
    {
      kind: 'choice',
      name: 'medicalCare',
      purpose: 'illness',
      choices: ['ongoing', 'past', 'never'],
    },
    {kind: 'pain', name: 'pain'},
  ],
  body: [{kind: 'bodyAreas', name: 'bodyAreas', isOptional: true}],
  health: [
    {...LONG_TEXT, name: 'history', isOptional: true, isReusable: true},
    {...LONG_TEXT, name: 'medications', isOptional: true, isReusable: true},
    // A pregnancy begins or ends between visits, so it is asked anew each time.
    {...SAFETY_CHOICE, name: 'pregnancy'},
    {...SAFETY_CHOICE, name: 'pacemaker', isReusable: true},
    {...SAFETY_CHOICE, name: 'bloodThinners', isReusable: true},
    {...SAFETY_CHOICE, name: 'metalAllergy', isReusable: true},
    {...SAFETY_CHOICE, name: 'fainting', isReusable: true},
  ],
};

export function listQuestions(step: Step, {purpose}: AnswerValues): Question[] {
  return QUESTIONS[step].filter(
    question => !question.purpose || question.purpose === purpose,
  );
}
