import {focusManager, type QueryKey} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {AccountScope} from '../account/AccountScope';
import type {ResourceName} from '../api/generated';
import {useAccount} from '../context/AccountContext';
import {
  cacheMessage,
  cacheReadReceipt,
  cacheUnreadCount,
  chatKeys,
  refetchAfterChange,
} from './chatCache';
import type {ApiSocket} from './socket';
import {useChatPhotoCleanup} from './useChatPhotoCleanup';
import {useChatServices} from './useChatServices';

// While Redis is down, events are lost although the socket stays connected.
const REFETCH_INTERVAL_MS = 60_000;

const LIVE_QUERY_KEYS: Record<ResourceName | keyof typeof chatKeys, QueryKey> =
  {
    ...chatKeys,
    bookings: ['bookings'],
    coupons: ['coupons'],
    links: ['links'],
    records: ['records'],
    waitlist: ['waitlist'],
  };

/** Keeps the live queries current. Returns a function that stops it. */
function syncQueries(account: AccountScope, socket: ApiSocket): () => void {
  const refetchLiveQueries = () => {
    if (focusManager.isFocused()) {
      for (const queryKey of Object.values(LIVE_QUERY_KEYS)) {
        account.queryClient.invalidateQueries({queryKey});
      }
    }
  };

  const refetchTimer = setInterval(refetchLiveQueries, REFETCH_INTERVAL_MS);
  socket
    .on('connect', refetchLiveQueries)
    .on('message:new', message => cacheMessage(account, message))
    .on('thread:read', receipt => cacheReadReceipt(account, receipt))
    .on('thread:unread', count => cacheUnreadCount(account, count))
    .on('resource:changed', ({resource}) =>
      refetchAfterChange(account, LIVE_QUERY_KEYS[resource]),
    );

  return () => {
    clearInterval(refetchTimer);
    socket
      .off('connect', refetchLiveQueries)
      .off('message:new')
      .off('thread:read')
      .off('thread:unread')
      .off('resource:changed');
  };
}

export function useRealtimeSync(): void {
  const account = useAccount();
  const {connection, outbox} = useChatServices();
  useEffect(
    () => syncQueries(account, connection.socket),
    [account, connection],
  );
  useEffect(() => connection.startConnection(), [connection]);
  useEffect(() => outbox.startSending(), [outbox]);
  useChatPhotoCleanup();
}
