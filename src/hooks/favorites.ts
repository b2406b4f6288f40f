import {useQuery} from '@tanstack/react-query';
import {addFavorite, listFavorites, removeFavorite} from '../api/generated';
import {fetchAllPages} from '../api/pagination';
import {useAccount, useUser} from '../context/AccountContext';
import {useWrite} from './useWrite';

const FAVORITES_KEY = ['favorites'];

export function useFavoriteClinics() {
  const {client} = useAccount();
  return useQuery({
    queryKey: FAVORITES_KEY,
    queryFn: () => fetchAllPages(query => listFavorites({client, query})),
    enabled: useUser() !== null,
  });
}

export function useSetFavorite(clinicId: string) {
  const {client, queryClient} = useAccount();
  return useWrite(async (isFavorite: boolean) => {
    const sendRequest = isFavorite ? addFavorite : removeFavorite;
    await sendRequest({client, path: {clinicId}});
    // A first fetch that is still running is not restarted by an invalidation.
    await queryClient.cancelQueries({queryKey: FAVORITES_KEY});
    await queryClient.invalidateQueries({queryKey: FAVORITES_KEY});
  });
}
