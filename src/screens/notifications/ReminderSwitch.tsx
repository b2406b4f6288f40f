import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import {useTranslation} from 'react-i18next';
import {StyleSheet, Switch, View} from 'react-native';
import {ListRow} from '../../components/ListRow';
import type {ReminderKind} from '../../reminders/reminderSchedule';
import {useTheme} from '../../theme/useTheme';

const ICONS = {booking: CalendarClock, progress: ClipboardPen};

type Props = {
  kind: ReminderKind;
  value: boolean;
  onChange(value: boolean): void;
};

/** The whole row is the control, because the switch alone is smaller than a touch target. */
export function ReminderSwitch({kind, value, onChange}: Props) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      icon={ICONS[kind]}
      title={t(`reminders.kinds.${kind}.title`)}
      subtitle={t(`reminders.kinds.${kind}.description`)}
      actionIcon={null}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={colors.onHeader}
            trackColor={{true: colors.primary, false: colors.inputBorder}}
            ios_backgroundColor={colors.inputBorder}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({indicator: {pointerEvents: 'none'}});
