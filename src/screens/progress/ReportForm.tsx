import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import type {LinkRead} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {PageIntro} from '../../components/PageIntro';
import {PainSlider} from '../../components/PainSlider';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {TextField} from '../../components/TextField';
import {
  useProgressReports,
  useSendProgressReport,
} from '../../hooks/progressReports';
import {hideToast} from '../../utils/toasts';
import {validateLength} from '../../utils/validation';
import {PainTrendNotice} from './PainTrendNotice';
import {ReportHistory} from './ReportHistory';
import {SymptomCheckboxes} from './SymptomCheckboxes';
import {useReportDraft} from './useReportDraft';

const MAX_COMMENT_LENGTH = 1000;

export function ReportForm({link}: {link: LinkRead}) {
  const {t} = useTranslation();
  const {clinicId} = link;
  const isDaily = link.progressIntervalDays === 1;
  const latestReport = useProgressReports(clinicId).data?.[0];
  const {values, updateValues, deleteDraft} = useReportDraft(
    link,
    latestReport,
  );
  const {submit, isPending} = useSendProgressReport();
  const [rejectionCount, setRejectionCount] = useState(0);

  const {pain, symptoms, comment} = values;
  const isPainMissing = rejectionCount > 0 && pain === null;
  const commentError = validateLength(comment, MAX_COMMENT_LENGTH);

  // The Retry of a failed attempt is outdated after an edit, and once the report proves to be sent.
  useEffect(() => hideToast, [values]);

  function sendReport() {
    if (pain === null || commentError) {
      setRejectionCount(count => count + 1);
      return;
    }
    submit(
      {clinicId, pain, symptoms, comment},
      {
        onSuccess() {
          deleteDraft();
          AccessibilityInfo.announceForAccessibility(t('progress.sent'));
        },
      },
    );
  }

  return (
    <Screen
      title={t('progress.title')}
      footer={
        <Button
          label={t('progress.send')}
          requiresConnection
          isPending={isPending}
          onPress={sendReport}
        />
      }>
      <ScrollContent rejectionCount={rejectionCount}>
        <PageIntro
          title={t('progress.question')}
          message={t(isDaily ? 'progress.daily' : 'progress.interval', {
            clinic: link.clinic.name,
            dayCount: link.progressIntervalDays,
          })}
        />
        <Card>
          <PainSlider
            label={t('progress.pain')}
            value={pain}
            error={isPainMissing ? t('progress.painRequired') : undefined}
            onChange={value => updateValues({pain: value})}
          />
          {pain !== null && latestReport && (
            <PainTrendNotice pain={pain} previousReport={latestReport} />
          )}
        </Card>
        <SymptomCheckboxes
          value={symptoms}
          onChange={value => updateValues({symptoms: value})}
        />
        <TextField
          multiline
          label={t('progress.comment')}
          characterLimit={MAX_COMMENT_LENGTH}
          value={comment}
          error={commentError}
          onChange={value => updateValues({comment: value})}
        />
        <ReportHistory clinicId={clinicId} />
      </ScrollContent>
    </Screen>
  );
}
