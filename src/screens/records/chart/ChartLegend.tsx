import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Svg from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {Row} from '../../../components/Layout';
import {filterBySeries, SERIES_NAMES, type PainPoint} from './painPoints';
import {MARKER_RADIUS, SeriesMarker} from './SeriesMarker';

const SYMBOL_SIZE = 12;

type Props = {points: PainPoint[]; isDense: boolean};

export function ChartLegend({points, isDense}: Props) {
  const {t} = useTranslation();
  const plottedSeries = SERIES_NAMES.filter(
    series => filterBySeries(points, series).length > 0,
  );
  return (
    <Row aria-hidden wrap justify="center" gap={12} style={styles.legend}>
      {plottedSeries.map(series => (
        <Row key={series} gap={4}>
          <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
            <SeriesMarker
              series={series}
              x={SYMBOL_SIZE / 2}
              y={SYMBOL_SIZE / 2}
              radius={MARKER_RADIUS}
            />
          </Svg>
          <AppText variant="caption" color="textMuted">
            {t(`records.chart.series.${series}`)}
          </AppText>
        </Row>
      ))}
      {isDense && (
        <AppText variant="caption" color="textMuted">
          {t('records.chart.averageNote')}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({legend: {rowGap: 4}});
