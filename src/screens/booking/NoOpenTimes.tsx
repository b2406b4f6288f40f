import {useTranslation} from 'react-i18next';
import BookingsIllustration from '../../assets/illustrations/bookings.svg';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column} from '../../components/Layout';
import type {LocalDate} from '../../utils/dates';
import {formatDate} from '../../utils/format';

type Props = {
  nextOpenDate: LocalDate | undefined;
  onSelectDate(date: LocalDate): void;
};

/** Smaller than `EmptyState`, so that the waitlist offer under it stays on screen. */
export function NoOpenTimes({nextOpenDate, onSelectDate}: Props) {
  const {t} = useTranslation();
  return (
    <Card>
      <Column align="center" gap={2}>
        <BookingsIllustration aria-hidden width={136} height={102} />
        <AppText bold centered role="heading">
          {t(
            nextOpenDate
              ? 'booking.picker.emptyDay'
              : 'booking.picker.emptyRange',
          )}
        </AppText>
        <AppText centered variant="secondary" color="textMuted">
          {t('booking.picker.emptyMessage')}
        </AppText>
      </Column>
      {nextOpenDate && (
        <Button
          compact
          variant="secondary"
          label={t('booking.picker.showDay', {date: formatDate(nextOpenDate)})}
          onPress={() => onSelectDate(nextOpenDate)}
        />
      )}
    </Card>
  );
}
