import {useClinicCoupons} from '../../hooks/coupons';
import {useDraft} from '../../hooks/useDraft';
import {isCouponValidAt} from '../../utils/coupons';
import {hideToast} from '../../utils/toasts';
import type {BookingChoice} from './routes';

export type CouponChoice = ReturnType<typeof useCouponChoice>;

/** The coupons that are valid for the chosen time, and the one that the booking will use. */
export function useCouponChoice(choice: BookingChoice) {
  const {clinic, slot, replacedBooking} = choice;
  const query = useClinicCoupons(clinic.id, replacedBooking?.id);
  const initialId = choice.couponId ?? replacedBooking?.couponId ?? null;
  // A null draft means that the patient chose no coupon.
  const {
    draft: selectedId = initialId,
    saveDraft,
    deleteDraft,
  } = useDraft<string | null>(
    `bookingCoupon/${replacedBooking?.id ?? clinic.id}/${initialId}`,
  );
  const validCoupons = (query.data ?? []).filter(coupon =>
    isCouponValidAt(coupon, Date.parse(slot.start)),
  );
  const coupon = validCoupons.find(({id}) => id === selectedId);
  const isUnresolved = selectedId !== null && !coupon;

  function selectCoupon(couponId: string | null): void {
    // The Retry of a failed booking would send the previous coupon.
    hideToast();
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
