/** Every list in this module has the newest message first. */
import type {MessageRead} from '../api/generated';

/** Keeps the objects of `knownMessages`, so that memoized rows do not render again. */
export function mergeMessages(
  knownMessages: MessageRead[],
  newMessages: MessageRead[],
): MessageRead[] {
  const messagesBySequence = new Map(
    [...newMessages, ...knownMessages].map(message => [
      message.sequence,
      message,
    ]),
  );
  return [...messagesBySequence.values()].sort(
    (first, second) => second.sequence - first.sequence,
  );
}

/** Continues `latestMessages` with `history` up to the first gap, which paging then fills. */
export function appendHistory(
  latestMessages: MessageRead[],
  history: MessageRead[],
): MessageRead[] {
  const messages = mergeMessages(history, latestMessages);
  const gapIndex = messages.findIndex(
    (message, index) =>
      index >= latestMessages.length &&
      messages[index - 1]?.sequence !== message.sequence + 1,
  );
  return gapIndex === -1 ? messages : messages.slice(0, gapIndex);
}

export function includesMessage(
  messages: MessageRead[],
  clientMessageId: string,
): boolean {
  return messages.some(message => message.clientMessageId === clientMessageId);
}
