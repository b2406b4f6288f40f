import {useMemo, useSyncExternalStore} from 'react';
import type {MessageRead} from '../api/generated';
import {includesMessage} from '../realtime/messageLists';
import {OUTBOX_DRAFT_NAME, type OutboxMessage} from '../realtime/Outbox';
import {useChatServices} from '../realtime/useChatServices';
import {useDraft} from './useDraft';

const EMPTY_OUTBOX: OutboxMessage[] = [];

/** Returns the messages that wait for the server, oldest first. */
export function useOutboxMessages(): OutboxMessage[] {
  return useDraft<OutboxMessage[]>(OUTBOX_DRAFT_NAME).draft ?? EMPTY_OUTBOX;
}

/** Returns the clinic's outbox messages that are not among `sentMessages`, newest first. */
export function useUnsentMessages(
  clinicId: string,
  sentMessages: MessageRead[],
): OutboxMessage[] {
  const outboxMessages = useOutboxMessages();
  return useMemo(
    () =>
      outboxMessages
        .filter(({clinic}) => clinic.id === clinicId)
        .filter(
          message => !includesMessage(sentMessages, message.clientMessageId),
        )
        .reverse(),
    [outboxMessages, clinicId, sentMessages],
  );
}

export function useUploadPercent(message: OutboxMessage): number {
  const {outbox} = useChatServices();
  return useSyncExternalStore(outbox.addListener, () =>
    outbox.getUploadPercent(message),
  );
}
