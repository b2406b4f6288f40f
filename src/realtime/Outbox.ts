import {v4 as createUuid} from 'uuid';
import type {AccountScope} from '../account/AccountScope';
import {
  getErrorCode,
  getInvalidFieldNames,
  isPermanentError,
} from '../api/errors';
import type {ClinicSummary, MessageRead} from '../api/generated';
import type {FileStorage} from '../device/DeviceServices';
import {getErrorMessage} from '../utils/errorMessages';
import {Observable} from '../utils/Observable';
import {createTaskQueue} from '../utils/taskQueue';
import {
  cacheMessage,
  cacheThread,
  getCachedThreads,
  listCachedMessages,
} from './chatCache';
import type {ChatClient} from './ChatClient';
import {includesMessage} from './messageLists';
import {announceSendFailure} from './sendFailure';

export const OUTBOX_DRAFT_NAME = 'chat/outbox';

export type ChatClinic = Pick<ClinicSummary, 'id' | 'name' | 'thumbnailUrl'>;

/** A picked photo, copied to the account's draft files. */
export type DraftPhoto = {
  path: string;
  mimeType: string;
  width: number;
  height: number;
};

export type MessageContent = {text: string; photo?: DraftPhoto};

export type SendFailure = {
  /** The server's error in the patient's words. A network failure has none. */
  reason?: string;
  /** The server refused the message, which a retry cannot change. */
  isPermanent: boolean;
};

export type OutboxMessage = MessageContent & {
  clientMessageId: string;
  clinic: ChatClinic;
  sentAt: string;
  status: 'sending' | 'failed';
  /** The upload of `photo`, which a retry does not repeat. */
  mediaId?: string;
  failure?: SendFailure;
};

/** Stores the patient's messages until the server has them, and sends them in order. */
export class Outbox extends Observable {
  private readonly enqueueTask = createTaskQueue();
  private readonly uploadFractions = new Map<string, number>();
  private isStarted = false;

  constructor(
    private readonly account: AccountScope,
    private readonly files: FileStorage,
    private readonly chatClient: ChatClient,
  ) {
    super();
  }

  /** Resumes the messages that closing the app interrupted. Returns a function that stops. */
  startSending(): () => void {
    this.isStarted = true;
    for (const {clientMessageId} of this.listMessages()) {
      this.scheduleDelivery(clientMessageId);
    }
    const removeCacheListener = this.account.queryClient
      .getQueryCache()
      .subscribe(({type}) => {
        if (type === 'updated') {
          this.deleteDeliveredMessages();
        }
      });
    return () => {
      this.isStarted = false;
      removeCacheListener();
    };
  }

  addMessage(
    {id, name, thumbnailUrl}: ChatClinic,
    content: MessageContent,
  ): void {
    const message: OutboxMessage = {
      ...content,
      clientMessageId: createUuid(),
      clinic: {id, name, thumbnailUrl},
      sentAt: new Date().toISOString(),
      status: 'sending',
    };
    this.saveMessages([...this.listMessages(), message]);
    this.scheduleDelivery(message.clientMessageId);
  }

  retryMessage({clientMessageId}: OutboxMessage): void {
    this.updateMessage(clientMessageId, {status: 'sending'});
    this.scheduleDelivery(clientMessageId);
  }

  deleteMessage({clientMessageId, photo}: OutboxMessage): void {
    this.uploadFractions.delete(clientMessageId);
    this.saveMessages(
      this.listMessages().filter(
        message => message.clientMessageId !== clientMessageId,
      ),
    );
    if (photo) {
      this.files.deletePath(photo.path);
    }
  }

  getUploadPercent({clientMessageId, mediaId}: OutboxMessage): number {
    const fraction = mediaId ? 1 : this.uploadFractions.get(clientMessageId);
    return Math.round((fraction ?? 0) * 100);
  }

  private listMessages(): OutboxMessage[] {
    return this.account.drafts.getValue(OUTBOX_DRAFT_NAME) ?? [];
  }

  private saveMessages(messages: OutboxMessage[]): void {
    this.account.drafts.setValue(OUTBOX_DRAFT_NAME, messages);
  }

  private updateMessage(id: string, changes: Partial<OutboxMessage>): void {
    this.saveMessages(
      this.listMessages().map(message =>
        message.clientMessageId === id ? {...message, ...changes} : message,
      ),
    );
  }

  /** Whether the server stored `message`, although its acknowledgement may have been lost. */
  private isDelivered({clientMessageId}: OutboxMessage): boolean {
    return includesMessage(listCachedMessages(this.account), clientMessageId);
  }

  private deleteDeliveredMessages(): void {
    for (const message of this.listMessages()) {
      if (message.status === 'failed' && this.isDelivered(message)) {
        this.deleteMessage(message);
      }
    }
  }

  private scheduleDelivery(id: string): void {
    this.enqueueTask(async () => {
      const message = this.listMessages().find(
        ({clientMessageId}) => clientMessageId === id,
      );
      if (this.isStarted && message?.status === 'sending') {
        await this.deliverMessage(message).catch(error =>
          this.handleFailure(message, error),
        );
      }
    });
  }

  private async deliverMessage(message: OutboxMessage): Promise<void> {
    const thread =
      getCachedThreads(this.account).find(
        ({clinicId}) => clinicId === message.clinic.id,
      ) ?? (await this.chatClient.openThread(message.clinic.id));
    const sentMessage = await this.sendContent(thread.id, message);
    cacheThread(this.account, thread);
    cacheMessage(this.account, sentMessage);
    this.deleteMessage(message);
  }

  private async sendContent(
    threadId: string,
    message: OutboxMessage,
  ): Promise<MessageRead> {
    const {clientMessageId, text, photo} = message;
    const mediaId =
      message.mediaId ??
      (photo && (await this.uploadPhoto(clientMessageId, photo)));
    try {
      const body = {clientMessageId, text, mediaId};
      return await this.chatClient.sendMessage(threadId, body);
    } catch (error) {
      // The server deletes an upload that no message has used for 7 days.
      if (message.mediaId && getInvalidFieldNames(error).includes('mediaId')) {
        return this.sendContent(threadId, {...message, mediaId: undefined});
      }
      throw error;
    }
  }

  private async uploadPhoto(id: string, photo: DraftPhoto): Promise<string> {
    const body = await this.files.createUploadBody(photo.path, photo.mimeType);
    const media = await this.chatClient.uploadPhoto(body, fraction => {
      this.uploadFractions.set(id, fraction);
      this.notifyListeners();
    });
    this.updateMessage(id, {mediaId: media.id});
    return media.id;
  }

  private handleFailure(message: OutboxMessage, error: unknown): void {
    // After an expired sign-in the message stays `sending`, and the next sign-in resumes it.
    if (!this.isStarted || getErrorCode(error) === 'unauthorized') {
      return;
    }
    if (this.isDelivered(message)) {
      this.deleteMessage(message);
      return;
    }
    const failure = {
      reason: getErrorCode(error) && getErrorMessage(error),
      isPermanent: isPermanentError(error),
    };
    this.uploadFractions.delete(message.clientMessageId);
    this.updateMessage(message.clientMessageId, {status: 'failed', failure});
    announceSendFailure(message, failure, () => this.retryMessage(message));
  }
}
