import {useEffect, useMemo, useSyncExternalStore} from 'react';
import type {MessageRead} from '../api/generated';
import {OUTBOX_DRAFT_NAME, type OutboxMessage} from '../realtime/Outbox';
import {useChatServices} from '../realtime/useChatServices';
import {useDraft} from './useDraft';

const EMPTY_OUTBOX: OutboxMessage[] = [];

/** Returns the messages that wait for the server, oldest first. */
export function useOutboxMessages(): OutboxMessage[] {
  return useDraft<OutboxMessage[]>(OUTBOX_DRAFT_NAME).draft ?? EMPTY_OUTBOX;
}

function isSent(message: OutboxMessage, sentMessages: MessageRead[]): boolean {
  return sentMessages.some(
    ({clientMessageId}) => clientMessageId === message.clientMessageId,
  );
}

/** Returns the clinic's outbox messages that are not among `sentMessages`, newest first. */
export function useUnsentMessages(
  clinicId: string,
  sentMessages: MessageRead[],
): OutboxMessage[] {
  const {outbox} = useChatServices();
  const outboxMessages = useOutboxMessages();

  useEffect(() => {
    // A message whose acknowledgement was lost has failed here, although the server stored it.
    for (const message of outboxMessages) {
      if (message.status === 'failed' && isSent(message, sentMessages)) {
        outbox.deleteMessage(message);
      }
    }
  }, [outbox, outboxMessages, sentMessages]);

  return useMemo(
    () =>
      outboxMessages
        .filter(({clinic}) => clinic.id === clinicId)
        .filter(message => !isSent(message, sentMessages))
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
