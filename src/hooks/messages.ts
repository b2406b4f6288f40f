import {useMutation, useQuery} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import type {MessageRead} from '../api/generated';
import {useAccount} from '../context/AccountContext';
import {
  buildLatestMessagesQuery,
  fetchMessagePage,
} from '../realtime/chatCache';
import {appendHistory, mergeMessages} from '../realtime/messageLists';

export type OlderPage = {
  isLoading: boolean;
  hasFailed: boolean;
  loadPage(): void;
};

/**
 * Returns the thread's messages, newest first. The latest page is a stored query. Older
 * messages are state of the screen, so opening or refetching a thread is always one request.
 */
export function useMessages(threadId: string | undefined) {
  const account = useAccount();
  const latestQuery = useQuery({
    ...buildLatestMessagesQuery(account, threadId ?? ''),
    enabled: threadId !== undefined,
  });
  const latestMessages = latestQuery.data;
  const [history, setHistory] = useState<MessageRead[]>([]);
  const olderRequest = useMutation({
    mutationFn: (message: MessageRead) =>
      fetchMessagePage(account, message.threadId, message.sequence),
    onSuccess: page => setHistory(known => mergeMessages(known, page)),
  });

  // New messages push older ones out of the latest page.
  useEffect(
    () => setHistory(known => mergeMessages(known, latestMessages ?? [])),
    [latestMessages],
  );

  const messages = useMemo(
    () => appendHistory(latestMessages ?? [], history),
    [latestMessages, history],
  );
  const oldestMessage = messages.at(-1);
  const olderPage: OlderPage | undefined =
    oldestMessage && oldestMessage.sequence > 1
      ? {
          isLoading: olderRequest.isPending,
          hasFailed: olderRequest.isError,
          loadPage: () => olderRequest.mutate(oldestMessage),
        }
      : undefined;

  return {latestQuery, messages, olderPage};
}
