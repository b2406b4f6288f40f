import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import {transientQueryOptions} from '../account/queryCache';
import {
  cancelBooking,
  changeBooking,
  createBooking,
  getBooking,
  listBookings,
  type BookingPeriod,
  type BookingRead,
  type BookingRequest,
} from '../api/generated';
import {cursorOptions, flattenPages, type Page} from '../api/pagination';
import {useAccount} from '../context/AccountContext';
import {isActiveBooking} from '../utils/bookings';
import {couponKeys} from './coupons';
import {SLOTS_KEY} from './slots';
import {useWrite} from './useWrite';
import {WAITLIST_KEY} from './waitlist';

type BookingPages = InfiniteData<Page<BookingRead>>;

export const bookingKeys = {
  all: ['bookings'],
  lists: ['bookings', 'list'],
  list: (period: BookingPeriod) => ['bookings', 'list', period],
  detail: (bookingId: string) => ['bookings', 'detail', bookingId],
};

export function useBookings(period: BookingPeriod) {
  const {client} = useAccount();
  return useInfiniteQuery({
    queryKey: bookingKeys.list(period),
    queryFn: async ({pageParam: cursor}) =>
      (await listBookings({client, query: {period, cursor}})).data,
    ...cursorOptions,
    select: flattenPages,
  });
}

/** Loads both lists, so that both are stored for offline use whichever is shown. */
export function useBookingLists() {
  return {upcoming: useBookings('upcoming'), past: useBookings('past')};
}

function findListedBooking(
  queryClient: QueryClient,
  bookingId: string,
): BookingRead | undefined {
  return queryClient
    .getQueriesData<BookingPages>({
      queryKey: bookingKeys.lists,
    })
    .flatMap(([, pages]) => (pages ? flattenPages(pages) : []))
    .find(booking => booking.id === bookingId);
}

/** Starts from the stored lists, so that offline the detail never contradicts them. */
export function useBooking(bookingId: string) {
  const {client, queryClient} = useAccount();
  return useQuery({
    queryKey: bookingKeys.detail(bookingId),
    queryFn: async () =>
      (await getBooking({client, path: {id: bookingId}})).data,
    initialData: () => findListedBooking(queryClient, bookingId),
    ...transientQueryOptions,
    gcTime: 0,
  });
}

/** Keeps the upcoming list and its reminders right even if the refetch after a write fails. */
function updateUpcomingList(
  queryClient: QueryClient,
  booking: BookingRead,
): void {
  queryClient.setQueryData<BookingPages>(
    bookingKeys.list('upcoming'),
    pages => {
      if (!pages) {
        return undefined;
      }
      // A changed booking has the `visitId` of the one that it replaces.
      const items = flattenPages(pages)
        .filter(({visitId}) => visitId !== booking.visitId)
        .concat(booking)
        .filter(isActiveBooking)
        .sort(
          (first, second) => Date.parse(first.start) - Date.parse(second.start),
        );
      return {pages: [{items, nextCursor: null}], pageParams: [undefined]};
    },
  );
}

/** A booking also takes or frees slots and a coupon, and ends waitlist entries. */
function invalidateBookingData(queryClient: QueryClient): void {
  for (const queryKey of [
    bookingKeys.all,
    SLOTS_KEY,
    couponKeys.list,
    WAITLIST_KEY,
  ]) {
    queryClient.invalidateQueries({queryKey});
  }
}

type BookingSubmission = {
  body: BookingRequest;
  idempotencyKey: string;
  replacedBookingId?: string;
};

export function useSubmitBooking() {
  const {client, queryClient} = useAccount();
  return useWrite(
    async ({body, idempotencyKey, replacedBookingId}: BookingSubmission) => {
      const options = {
        client,
        body,
        headers: {'Idempotency-Key': idempotencyKey},
      };
      try {
        const {data} = replacedBookingId
          ? await changeBooking({...options, path: {id: replacedBookingId}})
          : await createBooking(options);
        updateUpcomingList(queryClient, data);
        return data;
      } finally {
        // After a lost response the booking exists although the request failed.
        invalidateBookingData(queryClient);
      }
    },
  );
}

export function useCancelBooking(bookingId: string) {
  const {client, queryClient} = useAccount();
  return useWrite(async () => {
    try {
      const {data} = await cancelBooking({client, path: {id: bookingId}});
      queryClient.setQueryData(bookingKeys.detail(bookingId), data);
      updateUpcomingList(queryClient, data);
    } finally {
      invalidateBookingData(queryClient);
    }
  });
}
