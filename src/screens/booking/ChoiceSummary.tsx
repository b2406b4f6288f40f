import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {ListCard} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {Column, Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {formatPractitioner} from '../../utils/bookings';
import {getToday, getWallClock, MINUTE_MS} from '../../utils/dates';
import {
  findRelativeDayName,
  findZoneName,
  formatDate,
  formatTimeRange,
  joinDetails,
} from '../../utils/format';
import type {BookingChoice} from './routes';

export function ChoiceSummary({choice}: {choice: BookingChoice}) {
  const {clinic, menu, slot, staff} = choice;
  const {t} = useTranslation();
  const {date} = getWallClock(slot.start, clinic.timeZone);
  const end = Date.parse(slot.start) + menu.minutes * MINUTE_MS;
  const caption = joinDetails(
    findRelativeDayName(date, getToday(clinic.timeZone)),
    findZoneName(slot.start, clinic.timeZone),
  );

  return (
    <ListCard>
      <Column accessible style={styles.time}>
        {caption !== '' && (
          <AppText bold variant="secondary" color="linkText">
            {caption}
          </AppText>
        )}
        <Row wrap gap={0}>
          <AppText variant="title" style={styles.date}>
            {formatDate(date)}
          </AppText>
          <AppText variant="title">
            {formatTimeRange(slot.start, end, clinic.timeZone)}
          </AppText>
        </Row>
      </Column>
      <Column>
        <ListRow
          leading={<Avatar subject={clinic} shape="square" />}
          title={clinic.name}
          subtitle={clinic.area}
        />
        <ListRow
          leading={
            staff ? <Avatar subject={staff} /> : <IconTile icon={UserRound} />
          }
          title={formatPractitioner(choice)}
          subtitle={joinDetails(
            menu.name,
            t('common.minutes', {count: menu.minutes}),
          )}
        />
      </Column>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  time: {paddingVertical: 12},
  date: {marginRight: 12},
});
