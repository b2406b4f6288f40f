import type {MessageRead, ThreadRead} from '../../api/generated';
import {i18n} from '../../i18n';
import type {ChatClinic, OutboxMessage} from '../../realtime/Outbox';

export type ChatMessage = MessageRead | OutboxMessage;

export type Conversation = {
  id: string;
  clinic: ChatClinic;
  lastMessage: ChatMessage;
  unreadCount: number;
  hasFailedMessage: boolean;
};

export function isUnsent(message: ChatMessage): message is OutboxMessage {
  return 'status' in message;
}

export function isOwnMessage(message: ChatMessage): boolean {
  return isUnsent(message) || message.senderRole === 'patient';
}

export function formatPreview({text}: ChatMessage): string {
  return text ? text.replace(/\s+/g, ' ') : i18n.t('chat.photo');
}

/** Lists each clinic once, most recent first, also when its only message is still unsent. */
export function listConversations(
  threads: ThreadRead[],
  outboxMessages: OutboxMessage[],
): Conversation[] {
  const entries = [
    ...threads.flatMap(({clinic, lastMessage}) =>
      lastMessage ? {clinic, lastMessage} : [],
    ),
    ...outboxMessages.map(message => ({
      clinic: message.clinic,
      lastMessage: message,
    })),
  ].sort(
    (first, second) =>
      Date.parse(second.lastMessage.sentAt) -
      Date.parse(first.lastMessage.sentAt),
  );
  return entries
    .filter(
      entry =>
        entry === entries.find(({clinic}) => clinic.id === entry.clinic.id),
    )
    .map(({clinic, lastMessage}) => ({
      id: clinic.id,
      clinic,
      lastMessage,
      unreadCount:
        threads.find(({clinicId}) => clinicId === clinic.id)?.unreadCount ?? 0,
      hasFailedMessage: outboxMessages.some(
        message =>
          message.clinic.id === clinic.id && message.status === 'failed',
      ),
    }));
}
