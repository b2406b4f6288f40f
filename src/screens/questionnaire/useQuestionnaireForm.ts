import {useEffect, useEffectEvent, useState} from 'react';
import type {BookingRead} from '../../api/generated';
import {useDraft} from '../../hooks/useDraft';
import {useForm} from '../../hooks/useForm';
import {validateStep} from './answers';
import {STEPS, type AnswerValues, type Step} from './questions';

type QuestionnaireDraft = {step: Step; values: AnswerValues};

const EMPTY_DRAFT: QuestionnaireDraft = {
  step: 'purpose',
  values: {bodyAreas: [], beautyConcerns: []},
};

/** The draft belongs to the visit, whose id survives a change of the booking. */
export function useQuestionnaireDraft({visitId}: BookingRead) {
  return useDraft<QuestionnaireDraft>(`questionnaire/${visitId}`);
}

export type QuestionnaireFormState = ReturnType<typeof useQuestionnaireForm>;

/** The current step, the answers and their errors. Each change is saved as the draft. */
export function useQuestionnaireForm(booking: BookingRead) {
  const {draft = EMPTY_DRAFT, saveDraft} = useQuestionnaireDraft(booking);
  const [step, setStep] = useState(draft.step);
  const form = useForm({
    initialValues: draft.values,
    validateValues: values => validateStep(step, values),
  });

  const saveChangedDraft = useEffectEvent(saveDraft);
  useEffect(() => {
    saveChangedDraft({step, values: form.values});
  }, [step, form.values]);

  const stepIndex = STEPS.indexOf(step);
  return {
    ...form,
    step,
    stepIndex,
    previousStep: STEPS[stepIndex - 1],
    nextStep: STEPS[stepIndex + 1],
    setStep,
  };
}
