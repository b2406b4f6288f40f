import {useQuery} from '@tanstack/react-query';
import {transientQueryOptions} from '../account/queryCache';
import {listOpenSlots, type ListOpenSlotsData} from '../api/generated';
import {useAccount} from '../context/AccountContext';

export const SLOTS_KEY = ['slots'];

const REFETCH_INTERVAL_MS = 60_000;

export function useOpenSlots(
  clinicId: string,
  query: ListOpenSlotsData['query'],
) {
  const {client} = useAccount();
  return useQuery({
    queryKey: [...SLOTS_KEY, clinicId, query],
    queryFn: async () =>
      (await listOpenSlots({client, path: {id: clinicId}, query})).data,
    ...transientQueryOptions,
    // Times from an earlier visit to the screen may be taken by now.
    gcTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
