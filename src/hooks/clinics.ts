import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryClient,
} from '@tanstack/react-query';
import {transientQueryOptions} from '../account/queryCache';
import {
  getClinic,
  searchClinics,
  type ClinicRead,
  type SearchClinicsData,
} from '../api/generated';
import {cursorOptions, flattenPages} from '../api/pagination';
import {useAccount} from '../context/AccountContext';
import {useIsOnline} from './useIsOnline';

type SearchQuery = NonNullable<SearchClinicsData['query']>;

export const MAX_VISITED_CLINIC_COUNT = 50;

export const clinicKeys = {
  search: (query: SearchQuery) => ['clinics', 'search', query],
  visitedIds: ['clinics', 'visitedIds'],
  detail: (clinicId: string) => ['clinics', 'detail', clinicId],
};

export function useClinicSearch(query: SearchQuery) {
  const {client} = useAccount();
  const isOnline = useIsOnline();
  return useInfiniteQuery({
    queryKey: clinicKeys.search(query),
    queryFn: async ({pageParam: cursor}) =>
      (await searchClinics({client, query: {...query, cursor}})).data,
    ...cursorOptions,
    ...transientQueryOptions,
    select: flattenPages,
    // Offline, the previous results would stay under filters that they do not match.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}

function listVisitedIds(queryClient: QueryClient): string[] {
  return queryClient.getQueryData(clinicKeys.visitedIds) ?? [];
}

/** Puts `clinicId` first among the visited clinics, and evicts those beyond the limit. */
export function recordClinicVisit(
  queryClient: QueryClient,
  clinicId: string,
): void {
  const otherIds = listVisitedIds(queryClient).filter(id => id !== clinicId);
  const ids = [clinicId, ...otherIds];
  for (const id of ids.slice(MAX_VISITED_CLINIC_COUNT)) {
    queryClient.removeQueries({queryKey: clinicKeys.detail(id)});
  }
  queryClient.setQueryData(
    clinicKeys.visitedIds,
    ids.slice(0, MAX_VISITED_CLINIC_COUNT),
  );
}

export function useClinic(clinicId: string) {
  const {client, queryClient} = useAccount();
  return useQuery({
    queryKey: clinicKeys.detail(clinicId),
    async queryFn() {
      const {data} = await getClinic({client, path: {id: clinicId}});
      recordClinicVisit(queryClient, clinicId);
      return data;
    },
  });
}

/** Returns the clinics whose details are stored on the phone, last visited first. */
export function useVisitedClinics(): ClinicRead[] {
  const {queryClient} = useAccount();
  return listVisitedIds(queryClient).flatMap(
    id => queryClient.getQueryData<ClinicRead>(clinicKeys.detail(id)) ?? [],
  );
}
