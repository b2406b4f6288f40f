import {useIsFocused} from '@react-navigation/native';
import {focusManager, noop, useQuery} from '@tanstack/react-query';
import {useEffect, useSyncExternalStore} from 'react';
import type {MessageRead, ThreadRead} from '../api/generated';
import {useAccount, useUser} from '../context/AccountContext';
import {buildThreadsQuery, cacheUnreadCount} from '../realtime/chatCache';
import {useChatServices} from '../realtime/useChatServices';
import {useIsOnline} from './useIsOnline';
import {useNow} from './useNow';

export function useThreads<Data>(select: (threads: ThreadRead[]) => Data) {
  return useQuery({
    ...buildThreadsQuery(useAccount()),
    enabled: useUser() !== null,
    select,
  });
}

/** `data` is null until the first message, because a thread without messages is not listed. */
export function useThread(clinicId: string) {
  return useThreads(
    threads => threads.find(thread => thread.clinicId === clinicId) ?? null,
  );
}

export function useUnreadCount(): number {
  const {data = 0} = useThreads(threads =>
    threads.reduce((total, thread) => total + thread.unreadCount, 0),
  );
  return data;
}

/** Marks a thread as read up to `newestMessage`, only while the patient can see it. */
export function useMarkRead(
  newestMessage: MessageRead | undefined,
  {unreadCount, isScrolledBack}: {unreadCount: number; isScrolledBack: boolean},
): void {
  const account = useAccount();
  const {chatClient} = useChatServices();
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const isOnline = useIsOnline();
  // Each update of `now` repeats an attempt that failed.
  const now = useNow();
  const isVisible = isScreenFocused && isAppFocused && !isScrolledBack;
  const shouldMarkRead = unreadCount > 0 && isVisible && isOnline;

  useEffect(() => {
    if (shouldMarkRead && newestMessage) {
      chatClient
        .markRead(newestMessage.threadId, newestMessage.sequence)
        .then(count => cacheUnreadCount(account, count), noop);
    }
  }, [shouldMarkRead, newestMessage, now, chatClient, account]);
}
