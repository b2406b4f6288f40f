import {useQuery} from '@tanstack/react-query';
import {listRecords} from '../api/generated';
import {fetchAllPages} from '../api/pagination';
import {useAccount} from '../context/AccountContext';
import {filterByClinic} from '../utils/treatment';

const recordKeys = {list: ['records', 'list']};

/**
 * Every shared record, or those of `clinicId`, latest first. The list is the phone's only copy,
 * so a record that leaves it is gone from every screen.
 */
export function useRecords(clinicId?: string) {
  const {client} = useAccount();
  return useQuery({
    queryKey: recordKeys.list,
    queryFn: () => fetchAllPages(query => listRecords({client, query})),
    select: records => filterByClinic(records, clinicId),
  });
}
