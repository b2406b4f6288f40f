import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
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

export type SearchQuery = NonNullable<SearchClinicsData['query']>;

export const clinicKeys = {
  search: (query: SearchQuery) => ['clinics', 'search', query],
  details: ['clinics', 'detail'],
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

export function useClinic(clinicId: string) {
  const {client} = useAccount();
  return useQuery({
    queryKey: clinicKeys.detail(clinicId),
    queryFn: async () => (await getClinic({client, path: {id: clinicId}})).data,
  });
}

/** Returns the clinics whose details are stored on the phone. */
export function useVisitedClinics(): ClinicRead[] {
  const {queryClient} = useAccount();
  return queryClient
    .getQueriesData<ClinicRead>({queryKey: clinicKeys.details})
    .flatMap(([, clinic]) => clinic ?? []);
}
