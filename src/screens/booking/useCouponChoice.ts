import {useState} from 'react';
import {useClinicCoupons} from '../../hooks/coupons';
import {useDraft} from '../../hooks/useDraft';
import {isCouponValidAt} from '../../utils/coupons';
import type {BookingChoice} from './routes';

export type CouponChoice = ReturnType<typeof useCouponChoice>;

/** The coupons that are valid for the chosen time, and the one that the booking will use. */
export function useCouponChoice(choice: BookingChoice) {
  const {clinic, slot, replacedBooking} = choice;
  const query = useClinicCoupons(clinic.id, replacedBooking?.id);
  const {draft, saveDraft, deleteDraft} = useDraft<string | null>(
    `bookingCoupon/${replacedBooking?.id ?? clinic.id}`,
  );
  const [selectedId, setSelectedId] = useState(
    choice.couponId ?? draft ?? replacedBooking?.couponId ?? null,
  );
  const validCoupons = (query.data ?? []).filter(coupon =>
    isCouponValidAt(coupon, Date.parse(slot.start)),
  );
  const coupon = validCoupons.find(({id}) => id === selectedId);
  const isUnresolved = selectedId !== null && !coupon;

  function selectCoupon(couponId: string | null) {
    setSelectedId(couponId);
    saveDraft(couponId);
  }

  return {
    query,
    validCoupons,
    coupon,
    isFromReplacedBooking: selectedId === replacedBooking?.couponId,
    isSelectionLoading: isUnresolved && query.isPending,
    isSelectionInvalid: isUnresolved && query.data !== undefined,
    selectCoupon,
    deleteDraft,
  };
}
