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
import {useWrite} from './useWrite';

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

function findListedBooking(
  queryClient: QueryClient,
  bookingId: string,
): BookingRead | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<BookingRead>>>({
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
        return data;
      } finally {
        // After a lost response the booking exists although the request failed.
        queryClient.invalidateQueries({queryKey: bookingKeys.all});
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
    } finally {
      queryClient.invalidateQueries({queryKey: bookingKeys.all});
    }
  });
}
