import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {OpeningHoursOutput, OpeningPeriod} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Column, Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {useNow} from '../../hooks/useNow';
import {getWallClock} from '../../utils/dates';
import {findZoneName, joinDetails} from '../../utils/format';
import {getWeekday, WEEKDAYS} from '../../utils/openingHours';

export function OpeningHoursRow({
  hours,
  timeZone,
}: {
  hours: OpeningHoursOutput;
  timeZone: string;
}) {
  const {t} = useTranslation();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const currentWeekday = getWeekday(getWallClock(now, timeZone).date);

  const formatPeriods = (periods: OpeningPeriod[], separator: string) =>
    periods
      .map(({open, close}) => t('common.timeRange', {start: open, end: close}))
      .join(separator);
  const hoursToday = formatPeriods(
    hours[currentWeekday],
    t('clinic.listSeparator'),
  );
  const closedDays = WEEKDAYS.filter(weekday => hours[weekday].length === 0)
    .map(weekday => t(`clinic.weekdays.${weekday}`))
    .join(t('clinic.listSeparator'));

  return (
    <>
      <ListRow
        icon={Clock}
        title={
          hoursToday
            ? t('clinic.hoursToday', {hours: hoursToday})
            : t('clinic.closedToday')
        }
        subtitle={joinDetails(
          closedDays
            ? t('clinic.closedDays', {days: closedDays})
            : t('clinic.openEveryDay'),
          findZoneName(now, timeZone),
        )}
        aria-expanded={isExpanded}
        actionIcon={isExpanded ? ChevronUp : ChevronDown}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Column gap={8} style={styles.week}>
          {WEEKDAYS.map(weekday => (
            <Row
              key={weekday}
              accessible
              align="flex-start"
              justify="space-between">
              <AppText variant="secondary" bold={weekday === currentWeekday}>
                {t(`clinic.weekdays.${weekday}`)}
              </AppText>
              <AppText variant="secondary" bold={weekday === currentWeekday}>
                {formatPeriods(hours[weekday], '\n') || t('clinic.closed')}
              </AppText>
            </Row>
          ))}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({week: {paddingLeft: 52, paddingBottom: 14}});
