import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {BookingRead} from '../../api/generated';
import {Card} from '../../components/Card';
import {Touchable} from '../../components/Touchable';
import {BookingSummary} from './BookingSummary';

type Props = {booking: BookingRead; children: ReactNode};

export function BookingCard({booking, children}: Props) {
  const navigation = useNavigation();
  return (
    <Card>
      <Touchable
        hitSlop={12}
        onPress={() =>
          navigation.navigate('BookingDetail', {bookingId: booking.id})
        }>
        <BookingSummary booking={booking} />
      </Touchable>
      {children}
    </Card>
  );
}
