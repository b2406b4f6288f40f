import {StyleSheet, View} from 'react-native';
import {useIsOnline} from '../hooks/useIsOnline';
import {radius, type Theme} from '../theme/tokens';
import {useStyles} from '../theme/useTheme';
import type {LocalSlot} from '../utils/slots';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

type Props = {slots: LocalSlot[]; onSelect(slot: LocalSlot): void};

export function TimeGrid({slots, onSelect}: Props) {
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  return (
    <View style={styles.grid}>
      {slots.map(slot => (
        <View key={slot.id} style={styles.cell}>
          <Touchable
            disabled={!isOnline}
            onPress={() => onSelect(slot)}
            style={[styles.button, !isOnline && styles.disabled]}>
            <AppText bold centered color={isOnline ? 'linkText' : 'textMuted'}>
              {slot.time}
            </AppText>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -4},
    cell: {minWidth: '25%', padding: 4},
    button: {
      minHeight: 46,
      justifyContent: 'center',
      paddingHorizontal: 6,
      borderWidth: 1,
      borderColor: colors.primary,
      borderRadius: radius.timeButton,
      backgroundColor: colors.card,
    },
    disabled: {
      borderColor: colors.border,
      backgroundColor: colors.fillBackground,
    },
  });
