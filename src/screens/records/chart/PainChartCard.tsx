import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Column, Row} from '../../../components/Layout';
import {OptionSheet} from '../../../components/OptionSheet';
import {Skeleton} from '../../../components/Skeleton';
import {PLOT_HEIGHT} from './chartLayout';
import {ChartLegend} from './ChartLegend';
import {buildHeadline} from './chartSummary';
import {PainChart} from './PainChart';
import {
  filterByPeriod,
  getDefaultPeriod,
  PERIODS,
  type PainPoint,
  type Period,
} from './painPoints';

/** More full-size markers than this overlap on a phone. */
const MAX_SPARSE_POINT_COUNT = 48;

function Headline({points}: {points: PainPoint[]}) {
  const {change, extent} = buildHeadline(points);
  return (
    <Row accessible wrap gap={6} align="baseline">
      <AppText variant="title">{change}</AppText>
      <AppText variant="secondary" color="textMuted">
        {extent}
      </AppText>
    </Row>
  );
}

export function PainChartCard({points: allPoints}: {points: PainPoint[]}) {
  const {t} = useTranslation();
  const [selectedPeriod, setSelectedPeriod] = useState<Period>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const now = Date.now();
  const period = selectedPeriod ?? getDefaultPeriod(allPoints, now);
  const points = filterByPeriod(allPoints, period, now);
  const isDense = points.length > MAX_SPARSE_POINT_COUNT;

  return (
    <Card>
      <Row align="flex-start">
        <Column fill>
          <AppText role="heading" variant="secondary" color="textMuted">
            {t('records.chart.title')}
          </AppText>
          {points.length > 0 && <Headline points={points} />}
        </Column>
        <Chip
          hasOptions
          role="button"
          label={t(`records.chart.periods.${period}`)}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {points.length > 0 ? (
        <>
          <PainChart points={points} isDense={isDense} />
          <ChartLegend points={points} isDense={isDense} />
        </>
      ) : (
        <Column justify="center" style={{minHeight: PLOT_HEIGHT}}>
          <AppText centered color="textMuted">
            {t('records.chart.emptyPeriod')}
          </AppText>
        </Column>
      )}
      <OptionSheet
        visible={isSheetOpen}
        title={t('records.chart.period')}
        options={PERIODS.map(value => ({
          value,
          label: t(`records.chart.periods.${value}`),
        }))}
        value={period}
        onChange={setSelectedPeriod}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}

export function PainChartSkeleton() {
  return (
    <Card>
      <Skeleton width="30%" height={14} />
      <Skeleton width="45%" height={24} />
      <Skeleton height={PLOT_HEIGHT} />
    </Card>
  );
}
