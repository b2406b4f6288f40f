import type {LinkRead, ProgressReportRead, Symptom} from '../../api/generated';
import {useDraft} from '../../hooks/useDraft';

type ReportValues = {
  pain: number | null;
  symptoms: Symptom[];
  comment: string;
};

/** `lastReportAt` is the link's at the time of the last edit. */
type ReportDraft = {values: ReportValues; lastReportAt: string | null};

const EMPTY_VALUES: ReportValues = {pain: null, symptoms: [], comment: ''};

/** Whether `report` was created from `draft`, although its response may never have arrived. */
function isSentDraft(
  {values, lastReportAt}: ReportDraft,
  report: ProgressReportRead,
): boolean {
  const isNewReport =
    lastReportAt === null ||
    Date.parse(report.createdAt) > Date.parse(lastReportAt);
  return (
    isNewReport &&
    report.pain === values.pain &&
    report.comment === values.comment.trim() &&
    report.symptoms.length === values.symptoms.length &&
    values.symptoms.every(symptom => report.symptoms.includes(symptom))
  );
}

export function useReportDraft(
  {clinicId, lastReportAt}: LinkRead,
  latestReport: ProgressReportRead | undefined,
) {
  const {draft, saveDraft, deleteDraft} = useDraft<ReportDraft>(
    `progress/${clinicId}`,
  );
  const isSent = draft && latestReport && isSentDraft(draft, latestReport);
  const values = draft && !isSent ? draft.values : EMPTY_VALUES;

  function updateValues(changes: Partial<ReportValues>): void {
    saveDraft({values: {...values, ...changes}, lastReportAt});
  }

  return {values, updateValues, deleteDraft};
}
