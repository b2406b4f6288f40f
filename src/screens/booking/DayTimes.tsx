import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import {useTranslation} from 'react-i18next';
import {IconLabel} from '../../components/IconLabel';
import {Column} from '../../components/Layout';
import {TimeGrid} from '../../components/TimeGrid';
import {DAY_PARTS, getDayPart, type LocalSlot} from '../../utils/slots';

const DAY_PART_ICONS = {morning: Sunrise, afternoon: Sun, evening: Moon};

export function DayTimes({
  slots,
  onSelect,
}: {
  slots: LocalSlot[];
  onSelect(slot: LocalSlot): void;
}) {
  const {t} = useTranslation();
  const groups = DAY_PARTS.map(dayPart => ({
    dayPart,
    slots: slots.filter(slot => getDayPart(slot) === dayPart),
  })).filter(group => group.slots.length > 0);

  return groups.map(group => (
    <Column key={group.dayPart} gap={8}>
      <IconLabel bold role="heading" icon={DAY_PART_ICONS[group.dayPart]}>
        {t(`booking.picker.dayParts.${group.dayPart}`)}
      </IconLabel>
      <TimeGrid slots={group.slots} onSelect={onSelect} />
    </Column>
  ));
}
