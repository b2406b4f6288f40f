import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import {useTranslation} from 'react-i18next';
import type {ProgressReportRead} from '../../api/generated';
import {Notice} from '../../components/Notice';
import {formatDatePart} from '../../utils/format';
import {getPainTrend, PAIN_TREND_TONES} from '../../utils/treatment';

const TREND_ICONS = {lower: TrendingDown, same: MoveRight, higher: TrendingUp};

type Props = {pain: number; previousReport: ProgressReportRead};

export function PainTrendNotice({pain, previousReport}: Props) {
  const {t} = useTranslation();
  const trend = getPainTrend(previousReport.pain, pain);
  return (
    <Notice
      tone={PAIN_TREND_TONES[trend]}
      icon={TREND_ICONS[trend]}
      message={t(`progress.trends.${trend}`, {
        difference: Math.abs(pain - previousReport.pain),
        date: formatDatePart(previousReport.reportDate, 'monthDay'),
      })}
    />
  );
}
