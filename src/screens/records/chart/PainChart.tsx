import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Pressable, StyleSheet, useWindowDimensions} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Column, Row} from '../../../components/Layout';
import {typography, type Theme} from '../../../theme/tokens';
import {useStyles} from '../../../theme/useTheme';
import {
  createTimeScale,
  listTouchAreas,
  PLOT_HEIGHT,
  plotPoints,
} from './chartLayout';
import {describeChart} from './chartSummary';
import {GRID_SCORES, PainPlot} from './PainPlot';
import type {PainPoint} from './painPoints';
import {listTimeTicks, MONTH_LABEL_WIDTH} from './timeTicks';

/** Larger labels at the ends of the time axis would extend beyond the card. */
const MAX_LABEL_SCALE = 1.3;

function useLabelScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
}

type Props = {points: PainPoint[]; isDense: boolean};

function ChartBody({points, isDense, width}: Props & {width: number}) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const fontScale = useLabelScale();
  const scale = createTimeScale(points, width);
  const plottedPoints = plotPoints(points, scale);
  const labelWidth = MONTH_LABEL_WIDTH * fontScale;
  return (
    <>
      <PainPlot points={plottedPoints} width={width} isDense={isDense} />
      {listTimeTicks(plottedPoints, scale, fontScale).map(({x, label}) => (
        <AppText
          key={label}
          centered
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={[styles.tick, {left: x - labelWidth / 2, width: labelWidth}]}>
          {label}
        </AppText>
      ))}
      {listTouchAreas(plottedPoints).map(({recordId, ...bounds}) => (
        // A screen reader opens records from the timeline instead.
        <Pressable
          key={recordId}
          testID={`chart-record-${recordId}`}
          accessible={false}
          tabIndex={-1}
          onPress={() => navigation.navigate('RecordDetail', {recordId})}
          style={({pressed}) => [
            styles.touchArea,
            bounds,
            pressed && styles.pressed,
          ]}
        />
      ))}
    </>
  );
}

export function PainChart({points, isDense}: Props) {
  const fontScale = useLabelScale();
  const [width, setWidth] = useState(0);
  const labelHeight = typography.caption.lineHeight * fontScale;
  return (
    <Row
      accessible
      role="img"
      aria-label={describeChart(points)}
      align="flex-start">
      <Column
        align="flex-end"
        justify="space-between"
        style={{minHeight: PLOT_HEIGHT}}>
        {GRID_SCORES.map(score => (
          <AppText
            key={score}
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {score}
          </AppText>
        ))}
      </Column>
      <Column
        fill
        testID="chart-plot"
        style={{height: PLOT_HEIGHT + labelHeight}}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <ChartBody points={points} isDense={isDense} width={width} />
        )}
      </Column>
    </Row>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    tick: {position: 'absolute', top: PLOT_HEIGHT},
    touchArea: {position: 'absolute', height: PLOT_HEIGHT, borderRadius: 8},
    pressed: {backgroundColor: colors.primary, opacity: 0.2},
  });
