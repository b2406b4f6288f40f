/** The chat queries, and the updates that socket events and acknowledgements make to them. */
import {queryOptions, type QueryKey} from '@tanstack/react-query';
import type {AccountScope} from '../account/AccountScope';
import {
  listMessages,
  listThreads,
  type MessageRead,
  type ReadReceipt,
  type ThreadRead,
  type ThreadUnreadCount,
} from '../api/generated';
import {fetchAllPages} from '../api/pagination';
import {mergeMessages} from './messageLists';

const MESSAGE_PAGE_SIZE = 50;

export const chatKeys = {threads: ['threads'], messages: ['messages']};

export function buildThreadsQuery(account: AccountScope) {
  const {client} = account;
  return queryOptions({
    queryKey: chatKeys.threads,
    queryFn: async () => {
      const threads = await fetchAllPages(query =>
        listThreads({client, query}),
      );
      threads.forEach(thread => prefetchUnreadMessages(account, thread));
      return threads;
    },
  });
}

/** Stores the replies that the chat list announces, so that they also open offline. */
function prefetchUnreadMessages(
  account: AccountScope,
  {id, unreadCount, lastMessage}: ThreadRead,
): void {
  const [newestMessage] = getCachedMessages(account, id);
  if (unreadCount > 0 && newestMessage?.id !== lastMessage?.id) {
    account.queryClient.prefetchQuery(buildLatestMessagesQuery(account, id));
  }
}

export async function fetchMessagePage(
  {client}: AccountScope,
  threadId: string,
  beforeSequence?: number,
): Promise<MessageRead[]> {
  const {data} = await listMessages({
    client,
    path: {id: threadId},
    query: {beforeSequence, limit: MESSAGE_PAGE_SIZE},
  });
  return data.items;
}

/** One page is stored for offline use: at most 400 kB, and Android reads 2 MB an entry. */
function mergeLatestPage(
  cachedMessages: MessageRead[],
  newMessages: MessageRead[],
): MessageRead[] {
  return mergeMessages(cachedMessages, newMessages).slice(0, MESSAGE_PAGE_SIZE);
}

export function buildLatestMessagesQuery(
  account: AccountScope,
  threadId: string,
) {
  return queryOptions({
    queryKey: [...chatKeys.messages, threadId],
    queryFn: async () => {
      const page = await fetchMessagePage(account, threadId);
      // The cache may hold a message that arrived during the request.
      return mergeLatestPage(getCachedMessages(account, threadId), page);
    },
  });
}

export function getCachedThreads({queryClient}: AccountScope): ThreadRead[] {
  return queryClient.getQueryData(chatKeys.threads) ?? [];
}

function getCachedMessages(
  {queryClient}: AccountScope,
  threadId: string,
): MessageRead[] {
  return queryClient.getQueryData([...chatKeys.messages, threadId]) ?? [];
}

/** Returns the stored messages of every thread, including those that only the chat list shows. */
export function listCachedMessages(account: AccountScope): MessageRead[] {
  return getCachedThreads(account).flatMap(({id, lastMessage}) =>
    getCachedMessages(account, id).concat(lastMessage ?? []),
  );
}

/** Cancels a request in flight first, because its response may predate the change. */
export async function refetchAfterChange(
  {queryClient}: AccountScope,
  queryKey: QueryKey,
): Promise<void> {
  await queryClient.cancelQueries({queryKey});
  await queryClient.invalidateQueries({queryKey});
}

function updateThread(
  account: AccountScope,
  threadId: string,
  getChanges: (thread: ThreadRead) => Partial<ThreadRead>,
): void {
  const {queryClient} = account;
  const threads = getCachedThreads(account);
  const isCached = threads.some(thread => thread.id === threadId);
  if (isCached) {
    queryClient.setQueryData(
      chatKeys.threads,
      threads.map(thread =>
        thread.id === threadId ? {...thread, ...getChanges(thread)} : thread,
      ),
    );
  }
  if (!isCached || queryClient.isFetching({queryKey: chatKeys.threads})) {
    refetchAfterChange(account, chatKeys.threads);
  }
}

export function cacheThread(account: AccountScope, thread: ThreadRead): void {
  const threads = getCachedThreads(account);
  if (!threads.some(({id}) => id === thread.id)) {
    account.queryClient.setQueryData(chatKeys.threads, [thread, ...threads]);
  }
}

export function cacheMessage(
  account: AccountScope,
  message: MessageRead,
): void {
  const {queryClient} = account;
  const query = buildLatestMessagesQuery(account, message.threadId);
  const cachedMessages = getCachedMessages(account, message.threadId);
  queryClient.setQueryData(
    query.queryKey,
    mergeLatestPage(cachedMessages, [message]),
  );
  const hasGap = message.sequence > (cachedMessages[0]?.sequence ?? 0) + 1;
  if (hasGap) {
    // Unlike an invalidation, this also fills the gap of a thread that is not open.
    queryClient
      .cancelQueries({queryKey: query.queryKey})
      .then(() => queryClient.prefetchQuery(query));
  }
  updateThread(account, message.threadId, ({lastMessage}) =>
    message.sequence > (lastMessage?.sequence ?? 0)
      ? {lastMessage: message, lastMessageAt: message.sentAt}
      : {},
  );
}

export function cacheReadReceipt(
  account: AccountScope,
  {threadId, sequence}: ReadReceipt,
): void {
  updateThread(account, threadId, thread => ({
    clinicReadSequence: Math.max(thread.clinicReadSequence, sequence),
  }));
}

export function cacheUnreadCount(
  account: AccountScope,
  {threadId, unreadCount}: ThreadUnreadCount,
): void {
  updateThread(account, threadId, () => ({unreadCount}));
}
