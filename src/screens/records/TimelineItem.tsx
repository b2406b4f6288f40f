import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RecordRead} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {Pill} from '../../components/Pill';
import {CARD_GAP, radius, type Theme} from '../../theme/tokens';
import {useStyles} from '../../theme/useTheme';
import {formatDate, joinDetails} from '../../utils/format';
import {
  getPainTrend,
  getTreatmentDate,
  PAIN_TREND_TONES,
} from '../../utils/treatment';

function PainPill({record: {painBefore, painAfter}}: {record: RecordRead}) {
  const {t} = useTranslation();
  if (painBefore !== null && painAfter !== null) {
    return (
      <Pill
        label={t('records.pain.change', {before: painBefore, after: painAfter})}
        tone={PAIN_TREND_TONES[getPainTrend(painBefore, painAfter)]}
      />
    );
  }
  const pain = painBefore ?? painAfter;
  const stage = painBefore === null ? 'after' : 'before';
  return pain === null ? null : (
    <Pill label={t(`records.pain.${stage}`, {pain})} tone="neutral" />
  );
}

type Props = {record: RecordRead; isFirst: boolean; isLast: boolean};

export function TimelineItem({record, isFirst, isLast}: Props) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  return (
    <Row align="stretch" gap={10}>
      <Column align="center">
        <View style={[styles.upperRail, isFirst && styles.hidden]} />
        <View style={styles.marker} />
        <View style={[styles.lowerRail, isLast && styles.hidden]} />
      </Column>
      <Card
        padding={14}
        style={styles.card}
        onPress={() =>
          navigation.navigate('RecordDetail', {recordId: record.id})
        }>
        <Row gap={6}>
          <Column fill gap={2}>
            <Row wrap justify="space-between" gap={2}>
              <AppText bold>{formatDate(getTreatmentDate(record))}</AppText>
              <PainPill record={record} />
            </Row>
            <AppText variant="secondary" color="textMuted">
              {joinDetails(record.clinic.name, record.staff.name)}
            </AppText>
          </Column>
          <Icon icon={ChevronRight} color="textMuted" />
        </Row>
      </Card>
    </Row>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    upperRail: {width: 2, height: 20, backgroundColor: colors.border},
    lowerRail: {
      flex: 1,
      width: 2,
      marginBottom: -CARD_GAP,
      backgroundColor: colors.border,
    },
    hidden: {opacity: 0},
    marker: {
      width: 12,
      height: 12,
      borderRadius: radius.pill,
      backgroundColor: colors.primary,
    },
    card: {flex: 1, paddingRight: 8},
  });
