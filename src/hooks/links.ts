import {useQuery} from '@tanstack/react-query';
import {listLinks} from '../api/generated';
import {fetchAllPages} from '../api/pagination';
import {useAccount, useUser} from '../context/AccountContext';

export const linkKeys = {
  all: ['links'],
  list: ['links', 'list'],
  progressReports: ['links', 'progressReports'],
};

/** The patient's active links. A guest has none, so nothing is fetched. */
export function useLinks() {
  const {client} = useAccount();
  const user = useUser();
  return useQuery({
    queryKey: linkKeys.list,
    queryFn: () => fetchAllPages(query => listLinks({client, query})),
    enabled: user !== null,
  });
}
