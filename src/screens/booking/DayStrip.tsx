import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {HorizontalScroll} from '../../components/HorizontalScroll';
import {Touchable} from '../../components/Touchable';
import {radius, type ColorName, type Theme} from '../../theme/tokens';
import {useStyles} from '../../theme/useTheme';
import type {LocalDate} from '../../utils/dates';
import {formatDate, formatDatePart} from '../../utils/format';
import {getWeekday, type Weekday} from '../../utils/openingHours';
import type {PickerDay} from './pickerDays';
import {useScrollToSelection} from './useScrollToSelection';

const LOW_SLOT_COUNT = 3;

/** The colours of a Japanese calendar. */
const WEEKEND_COLORS: Partial<Record<Weekday, ColorName>> = {
  sat: 'linkText',
  sun: 'error',
};

type Props = {
  days: PickerDay[];
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
};

export function DayStrip({days, selectedDate, onSelect}: Props) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {scrollRef, recordItemLayout} = useScrollToSelection(selectedDate);

  function describeAvailability({slots, isClosed}: PickerDay): {
    label: string;
    color: ColorName;
  } {
    if (slots.length === 0) {
      return {
        label: t(isClosed ? 'booking.picker.closed' : 'booking.picker.full'),
        color: 'textMuted',
      };
    }
    return {
      label: t('booking.picker.openCount', {count: slots.length}),
      color: slots.length <= LOW_SLOT_COUNT ? 'warning' : 'success',
    };
  }

  return (
    <HorizontalScroll
      ref={scrollRef}
      role="radiogroup"
      aria-label={t('search.date')}>
      {days.map(day => {
        const availability = describeAvailability(day);
        const isSelected = day.date === selectedDate;
        const isEmpty = day.slots.length === 0;
        const unselectedColor = isEmpty ? 'textMuted' : 'text';
        const color = isSelected ? 'onPrimary' : unselectedColor;
        const weekdayColor = WEEKEND_COLORS[getWeekday(day.date)] ?? color;
        return (
          <Touchable
            key={day.date}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatDate(day.date)}, ${availability.label}`}
            onLayout={event => recordItemLayout(day.date, event)}
            onPress={() => onSelect(day.date)}
            style={[
              styles.day,
              isEmpty && styles.empty,
              isSelected && styles.selected,
            ]}>
            <AppText
              variant="caption"
              color={isSelected ? color : weekdayColor}>
              {day.isToday
                ? t('common.today')
                : formatDatePart(day.date, 'weekday')}
            </AppText>
            <AppText variant="heading" color={color} style={styles.dayNumber}>
              {formatDatePart(day.date, 'dayOfMonth')}
            </AppText>
            <AppText
              bold
              variant="caption"
              color={isSelected ? color : availability.color}>
              {availability.label}
            </AppText>
          </Touchable>
        );
      })}
    </HorizontalScroll>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    day: {
      minWidth: 60,
      alignItems: 'center',
      gap: 1,
      paddingHorizontal: 5,
      paddingVertical: 8,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.control,
      backgroundColor: colors.card,
    },
    empty: {
      borderColor: colors.fillBackground,
      backgroundColor: colors.fillBackground,
    },
    selected: {borderColor: colors.primary, backgroundColor: colors.primary},
    dayNumber: {fontSize: 20},
  });
