import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import ErrorIllustration from '../assets/illustrations/error.svg';
import OfflineIllustration from '../assets/illustrations/offline.svg';
import {useIsOnline} from '../hooks/useIsOnline';
import {CARD_GAP} from '../theme/tokens';
import {getErrorMessage} from '../utils/errorMessages';
import {EmptyState} from './EmptyState';
import {Column} from './Layout';

type Props = {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & {refetch(): unknown};
  skeleton: ReactNode;
};

/** What a query shows while it has no data: offline, its error, or `skeleton`. */
export function QueryFallback({query, skeleton}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        illustration={OfflineIllustration}
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        illustration={ErrorIllustration}
        title={t('common.loadFailed')}
        message={getErrorMessage(query.error)}
        action={{label: t('common.tryAgain'), onPress: query.refetch}}
      />
    );
  }
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      gap={CARD_GAP}>
      {skeleton}
    </Column>
  );
}
