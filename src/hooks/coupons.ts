import {useQuery} from '@tanstack/react-query';
import {transientQueryOptions} from '../account/queryCache';
import {listCoupons, listPublicCoupons} from '../api/generated';
import {fetchAllPages} from '../api/pagination';
import {useAccount, useUser} from '../context/AccountContext';
import {isCouponValidAt} from '../utils/coupons';

export const couponKeys = {
  list: ['coupons', 'list'],
  clinic: (scope: object) => ['coupons', 'clinic', scope],
};

/** The patient's own coupons, and the public ones of the clinics that they attend. */
export function useCoupons() {
  const {client} = useAccount();
  return useQuery({
    queryKey: couponKeys.list,
    queryFn: () => fetchAllPages(query => listCoupons({client, query})),
    // Offline, the stored list can hold coupons that have expired.
    select: coupons =>
      coupons.filter(coupon => isCouponValidAt(coupon, Date.now())),
    enabled: useUser() !== null,
  });
}

/**
 * The coupons that the patient, or a guest, can use at one clinic.
 * The coupon of `excludeBookingId`, a booking being changed, counts as unused.
 */
export function useClinicCoupons(clinicId: string, excludeBookingId?: string) {
  const {client} = useAccount();
  const isSignedIn = useUser() !== null;
  return useQuery({
    queryKey: couponKeys.clinic({clinicId, excludeBookingId, isSignedIn}),
    queryFn: () =>
      fetchAllPages(page =>
        isSignedIn
          ? listCoupons({client, query: {...page, clinicId, excludeBookingId}})
          : listPublicCoupons({client, path: {id: clinicId}, query: page}),
      ),
    ...transientQueryOptions,
    // A coupon from an earlier visit to the screen may be used by now.
    gcTime: 0,
  });
}
