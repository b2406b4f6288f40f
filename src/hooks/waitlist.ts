import {useMutation, useQuery} from '@tanstack/react-query';
import {getErrorCode} from '../api/errors';
import {
  acknowledgeWaitlistEntry,
  createWaitlistEntry,
  deleteWaitlistEntry,
  listWaitlistEntries,
  type WaitlistRequest,
} from '../api/generated';
import {fetchAllPages} from '../api/pagination';
import {useAccount, useUser} from '../context/AccountContext';
import {SLOTS_KEY} from './slots';
import {useWrite} from './useWrite';

export const WAITLIST_KEY = ['waitlist'];

export function useWaitlist() {
  const {client} = useAccount();
  return useQuery({
    queryKey: WAITLIST_KEY,
    queryFn: () => fetchAllPages(query => listWaitlistEntries({client, query})),
    enabled: useUser() !== null,
  });
}

export function useJoinWaitlist() {
  const {client, queryClient} = useAccount();
  return useWrite(async (body: WaitlistRequest) => {
    await createWaitlistEntry({client, body});
    // A time that opened just before joining brings no notification, so the picker must show it.
    queryClient.invalidateQueries({queryKey: SLOTS_KEY});
    await queryClient.invalidateQueries({queryKey: WAITLIST_KEY});
  });
}

export function useLeaveWaitlist(entryId: string) {
  const {client, queryClient} = useAccount();
  return useWrite(async () => {
    try {
      await deleteWaitlistEntry({client, path: {id: entryId}});
    } catch (error) {
      // After a lost response, or on a second phone, the entry is already deleted.
      if (getErrorCode(error) !== 'not_found') {
        throw error;
      }
    }
    await queryClient.invalidateQueries({queryKey: WAITLIST_KEY});
  });
}

export function useAcknowledgeWaitlistEntry() {
  const {client, queryClient} = useAccount();
  return useMutation({
    mutationFn: (id: string) => acknowledgeWaitlistEntry({client, path: {id}}),
    // A picker that is already on screen does not have the opened time yet.
    onSettled: () => queryClient.invalidateQueries({queryKey: SLOTS_KEY}),
  }).mutate;
}
