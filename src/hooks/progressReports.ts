import {useQuery, type QueryClient} from '@tanstack/react-query';
import {
  createProgressReport,
  listProgressReports,
  type LinkRead,
  type ProgressReportRead,
  type ProgressReportRequest,
} from '../api/generated';
import {fetchAllPages} from '../api/pagination';
import {useAccount} from '../context/AccountContext';
import {filterByClinic} from '../utils/treatment';
import {linkKeys} from './links';
import {useWrite} from './useWrite';

/** Every report of the patient, or those to `clinicId`, latest first. */
export function useProgressReports(clinicId?: string) {
  const {client} = useAccount();
  return useQuery({
    queryKey: linkKeys.progressReports,
    queryFn: () => fetchAllPages(query => listProgressReports({client, query})),
    select: reports => filterByClinic(reports, clinicId),
  });
}

function cacheSentReport(queryClient: QueryClient, report: ProgressReportRead) {
  queryClient.setQueryData<ProgressReportRead[]>(
    linkKeys.progressReports,
    (reports = []) => [report, ...reports.filter(({id}) => id !== report.id)],
  );
  queryClient.setQueryData<LinkRead[]>(linkKeys.list, links =>
    links?.map(link =>
      link.clinicId === report.clinicId
        ? {...link, lastReportAt: report.createdAt}
        : link,
    ),
  );
}

export function useSendProgressReport() {
  const {client, queryClient} = useAccount();
  return useWrite(async (body: ProgressReportRequest) => {
    try {
      const {data} = await createProgressReport({client, body});
      cacheSentReport(queryClient, data);
    } finally {
      // After a lost response the report exists although the request failed.
      queryClient.invalidateQueries({queryKey: linkKeys.all});
    }
  });
}
