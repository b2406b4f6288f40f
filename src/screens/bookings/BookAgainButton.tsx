import {useNavigation} from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useTranslation} from 'react-i18next';
import type {BookingRead} from '../../api/generated';
import {Button} from '../../components/Button';
import {buildPickerParams} from '../../utils/bookings';

type Props = {booking: BookingRead; compact?: boolean};

export function BookAgainButton({booking, compact}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      requiresConnection
      compact={compact}
      variant={compact ? 'secondary' : 'primary'}
      icon={RotateCcw}
      label={t('bookings.bookAgain')}
      onPress={() =>
        navigation.navigate('SlotPicker', buildPickerParams(booking))
      }
    />
  );
}
