import {setTimeout as sleep} from 'node:timers/promises';
import {
  listClinicThreads,
  type Locale,
  type MessageRead,
} from '../../src/api/generated';
import {createSocket, type ApiSocket} from '../../src/realtime/socket';
import type {ClinicAccount} from './clinicAccount';
import {chooseReply} from './demo/replies';

const READ_DELAY_MS = 1000;
const REPLY_DELAY_MS = 1500;

/** Marks each patient message as read and replies to it, until the returned socket is closed. */
export function answerMessages(
  {apiUrl, apiKey, client, clinicId}: ClinicAccount,
  language: Locale,
): ApiSocket {
  const socket = createSocket(apiUrl, () => apiKey);

  async function answerMessage(message: MessageRead | null): Promise<void> {
    if (message?.senderRole !== 'patient') {
      return;
    }
    const {threadId, sequence} = message;
    await sleep(READ_DELAY_MS);
    await socket.emitWithAck('thread:read', {threadId, sequence});
    await sleep(REPLY_DELAY_MS);
    const result = await socket.emitWithAck('message:send', {
      threadId,
      clientMessageId: `reply-${message.id}`,
      text: chooseReply(message, language),
    });
    if ('code' in result) {
      throw new Error(result.message);
    }
  }

  async function answerMissedMessages(): Promise<void> {
    const {data} = await listClinicThreads({client});
    await Promise.all(
      data.items.map(thread => answerMessage(thread.lastMessage)),
    );
  }

  function reportError(error: Error): void {
    // Closing the socket also fails the replies that were pending.
    if (socket.active) {
      console.warn(`Clinic ${clinicId} could not reply: ${error.message}`);
    }
  }

  return socket
    .on('connect', () => answerMissedMessages().catch(reportError))
    .on('message:new', message => answerMessage(message).catch(reportError))
    .connect();
}
