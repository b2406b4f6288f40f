import {noop} from '@tanstack/react-query';
import {
  markThreadRead,
  openThread,
  sendMessage,
  type ErrorBody,
  type MediaRead,
  type MessageRead,
  type MessageRequest,
  type ThreadRead,
  type ThreadUnreadCount,
} from '../api/generated';
import type {Client} from '../api/generated/client';
import type {ApiSocket} from './socket';

const UPLOAD_TIMEOUT_MS = 180_000;

/** The writes of the chat. */
export class ChatClient {
  constructor(
    private readonly client: Client,
    private readonly socket: ApiSocket,
  ) {}

  async openThread(clinicId: string): Promise<ThreadRead> {
    return (await openThread({client: this.client, body: {clinicId}})).data;
  }

  sendMessage(threadId: string, body: MessageRequest): Promise<MessageRead> {
    return this.emitOrRequest(
      () => this.socket.emitWithAck('message:send', {threadId, ...body}),
      () => sendMessage({client: this.client, path: {id: threadId}, body}),
    );
  }

  markRead(threadId: string, sequence: number): Promise<ThreadUnreadCount> {
    const body = {sequence};
    return this.emitOrRequest(
      () => this.socket.emitWithAck('thread:read', {threadId, ...body}),
      () => markThreadRead({client: this.client, path: {id: threadId}, body}),
    );
  }

  /** The generated call would serialize React Native's file object as JSON. */
  async uploadPhoto(
    body: FormData,
    onProgress: (fraction: number) => void,
  ): Promise<MediaRead> {
    const {data} = await this.client.instance.post<MediaRead>('/media', body, {
      headers: {'Content-Type': 'multipart/form-data'},
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({progress = 0}) => onProgress(progress),
    });
    return data;
  }

  /**
   * Uses the socket, and HTTP when the socket is closed or does not confirm the write.
   * Both writes are idempotent, and HTTP renews an expired token and detects being offline.
   */
  private async emitOrRequest<Result extends object>(
    emitEvent: () => Promise<Result | ErrorBody>,
    sendRequest: () => Promise<{data: Result}>,
  ): Promise<Result> {
    const result = this.socket.connected && (await emitEvent().catch(noop));
    return result && !('code' in result) ? result : (await sendRequest()).data;
  }
}
