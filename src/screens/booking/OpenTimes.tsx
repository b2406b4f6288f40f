import Globe from 'lucide-react-native/icons/globe';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClinicRead, ListOpenSlotsData} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {IconLabel} from '../../components/IconLabel';
import {Column, Row} from '../../components/Layout';
import {QueryFallback} from '../../components/QueryFallback';
import {Skeleton} from '../../components/Skeleton';
import {useOpenSlots} from '../../hooks/slots';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import type {LocalDate} from '../../utils/dates';
import {findZoneName, formatDatePart} from '../../utils/format';
import type {LocalSlot} from '../../utils/slots';
import {DayStrip} from './DayStrip';
import {DayTimes} from './DayTimes';
import {NoOpenTimes} from './NoOpenTimes';
import {buildPickerDays, findOpenDay} from './pickerDays';

type Props = {
  clinic: ClinicRead;
  filters: ListOpenSlotsData['query'];
  preferredDate: LocalDate | undefined;
  onSelectDate(date: LocalDate): void;
  onSelectSlot(slot: LocalSlot): void;
  renderWaitlistOffer(date: LocalDate): ReactNode;
};

export function OpenTimes({
  clinic,
  filters,
  preferredDate,
  onSelectDate,
  onSelectSlot,
  renderWaitlistOffer,
}: Props) {
  const {t} = useTranslation();
  const query = useOpenSlots(clinic.id, filters);
  useRefetchOnFocus(query.refetch);
  const days = useMemo(
    () => (query.data ? buildPickerDays(query.data, clinic) : []),
    [query.data, clinic],
  );
  const day =
    days.find(({date}) => date === preferredDate) ??
    findOpenDay(days) ??
    days[0];

  if (!day) {
    return <QueryFallback query={query} skeleton={<OpenTimesSkeleton />} />;
  }

  const zoneName = findZoneName(day.date, clinic.timeZone);
  const hasSlots = day.slots.length > 0;
  return (
    <>
      <Column gap={8}>
        <AppText bold role="heading">
          {formatDatePart(day.date, 'month')}
        </AppText>
        <DayStrip days={days} selectedDate={day.date} onSelect={onSelectDate} />
      </Column>
      {zoneName && (
        <IconLabel icon={Globe}>
          {t('booking.picker.zoneNotice', {zone: zoneName})}
        </IconLabel>
      )}
      {hasSlots ? (
        <DayTimes slots={day.slots} onSelect={onSelectSlot} />
      ) : (
        <NoOpenTimes
          nextOpenDate={findOpenDay(days, day.date)?.date}
          onSelectDate={onSelectDate}
        />
      )}
      {(hasSlots || !day.isClosed) && renderWaitlistOffer(day.date)}
    </>
  );
}

export function OpenTimesSkeleton() {
  return [78, 46, 46].map((height, rowIndex) => (
    <Column key={rowIndex} gap={10}>
      <Skeleton width={96} height={20} />
      <Row>
        {[0, 1, 2, 3].map(columnIndex => (
          <Column key={columnIndex} fill>
            <Skeleton height={height} />
          </Column>
        ))}
      </Row>
    </Column>
  ));
}
