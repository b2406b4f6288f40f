import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Column} from '../../components/Layout';
import {QueryList} from '../../components/QueryList';
import {CardListSkeleton} from '../../components/Skeleton';
import {VerifyEmailNotice} from '../../components/VerifyEmailNotice';
import {useLinks} from '../../hooks/links';
import {useProgressReports} from '../../hooks/progressReports';
import {useRecords} from '../../hooks/records';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {CARD_GAP} from '../../theme/tokens';
import {ProgressPrompt} from '../progress/ProgressPrompt';
import {PainChartCard, PainChartSkeleton} from './chart/PainChartCard';
import {listPainPoints} from './chart/painPoints';
import {ClinicFilter} from './ClinicFilter';
import {EmptyRecords} from './EmptyRecords';
import {TimelineItem} from './TimelineItem';

export function RecordTimeline({email}: {email: string}) {
  const {t} = useTranslation();
  const [selectedLinkId, setSelectedLinkId] = useState<string>();
  const {data: links = [], refetch: refetchLinks} = useLinks();
  // A filter ends with its link.
  const selectedLink = links.find(link => link.id === selectedLinkId);
  const recordsQuery = useRecords(selectedLink?.clinicId);
  const reportsQuery = useProgressReports(selectedLink?.clinicId);
  useRefetchOnFocus(refetchLinks);
  useRefetchOnFocus(reportsQuery.refetch);

  const records = recordsQuery.data;
  const recordCount = records?.length ?? 0;
  const points = useMemo(
    () => (records ? listPainPoints(records, reportsQuery.data ?? []) : []),
    [records, reportsQuery.data],
  );

  return (
    <QueryList
      query={recordsQuery}
      header={
        <Column gap={CARD_GAP}>
          <VerifyEmailNotice />
          {links.map(link => (
            <ProgressPrompt key={link.id} link={link} />
          ))}
          {links.length > 1 && (
            <ClinicFilter
              links={links}
              selectedLinkId={selectedLink?.id}
              onSelect={setSelectedLinkId}
            />
          )}
          {points.length > 0 && <PainChartCard points={points} />}
          {recordCount > 0 && (
            <AppText role="heading" variant="heading">
              {t('records.treatments')}
            </AppText>
          )}
        </Column>
      }
      renderItem={(record, index) => (
        <TimelineItem
          record={record}
          isFirst={index === 0}
          isLast={index === recordCount - 1}
        />
      )}
      skeleton={
        <>
          <PainChartSkeleton />
          <CardListSkeleton imageSize={40} />
        </>
      }
      empty={<EmptyRecords email={email} link={selectedLink ?? links[0]} />}
    />
  );
}
