import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ProgressReportRead} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {ListCard} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {Pill} from '../../components/Pill';
import {TextButton} from '../../components/TextButton';
import {useProgressReports} from '../../hooks/progressReports';
import {getChoiceLabel} from '../../utils/choiceLabels';
import {formatDate} from '../../utils/format';
import {SERIES_COLORS} from '../records/chart/SeriesMarker';
import {PainScore} from '../records/PainScore';

const PAGE_SIZE = 10;

function ReportRow({report}: {report: ProgressReportRead}) {
  const {t} = useTranslation();
  const symptomLabels = t('progress.symptoms', {returnObjects: true});
  return (
    <Column gap={6} style={styles.row}>
      <Row justify="space-between">
        <AppText bold>{formatDate(report.reportDate)}</AppText>
        <PainScore pain={report.pain} color={SERIES_COLORS.reported} />
      </Row>
      {report.symptoms.length > 0 && (
        <Row wrap gap={6}>
          {report.symptoms.map(symptom => (
            <Pill
              key={symptom}
              tone="neutral"
              label={getChoiceLabel(symptomLabels, symptom)}
            />
          ))}
        </Row>
      )}
      {report.comment !== '' && (
        <AppText variant="secondary">{report.comment}</AppText>
      )}
    </Column>
  );
}

export function ReportHistory({clinicId}: {clinicId: string}) {
  const {t} = useTranslation();
  const {
    data: reports = [],
    isLoadingError,
    refetch,
  } = useProgressReports(clinicId);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  if (isLoadingError) {
    return (
      <Notice
        tone="error"
        message={t('progress.historyFailed')}
        onPress={refetch}
      />
    );
  }
  if (reports.length === 0) {
    return null;
  }
  return (
    <>
      <AppText role="heading" variant="heading" style={styles.heading}>
        {t('progress.history')}
      </AppText>
      <ListCard>
        {reports.slice(0, visibleCount).map(report => (
          <ReportRow key={report.id} report={report} />
        ))}
        {reports.length > visibleCount && (
          <TextButton
            label={t('common.showMore')}
            onPress={() => setVisibleCount(count => count + PAGE_SIZE)}
          />
        )}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {marginTop: 8},
  row: {paddingVertical: 12},
});
