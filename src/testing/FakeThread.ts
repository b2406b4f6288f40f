import {buildMedia, buildMessage, buildThread} from './chatFactories';
import {buildClinic} from './factories';
import {fakeServer} from './fakeServer';
import {fakeSocketServer} from './fakeSocket';

export const LIST_MESSAGES_ROUTE = 'GET /threads/thread-1/messages';
export const SEND_MESSAGE_ROUTE = 'POST /threads/thread-1/messages';

/** The server's side of the thread with `clinic-1`, served over HTTP and the socket. */
export class FakeThread {
  /** Oldest first. */
  messages = [];
  readSequence = 0;

  constructor() {
    fakeServer.setResponse('GET /clinics/clinic-1', buildClinic());
    fakeServer.setResponse('POST /media', buildMedia(), 201);
    fakeServer.setHandler('POST /threads', () => [200, this.getThread()]);
    fakeServer.setHandler('GET /threads', () =>
      buildPageResponse(this.messages.length > 0 ? [this.getThread()] : []),
    );
    fakeServer.setHandler(LIST_MESSAGES_ROUTE, ({query}) =>
      buildPageResponse(this.listPage(query)),
    );
    fakeSocketServer.setHandler('thread:read', ({sequence}) => {
      this.readSequence = sequence;
      return this.getUnreadPayload();
    });
    this.acceptSends();
  }

  get unreadCount() {
    return this.messages
      .slice(this.readSequence)
      .filter(message => message.senderRole === 'clinic').length;
  }

  acceptSends() {
    fakeSocketServer.setHandler('message:send', request =>
      this.storeMessage(request),
    );
    fakeServer.setHandler(SEND_MESSAGE_ROUTE, ({body}) => [
      201,
      this.storeMessage(body),
    ]);
  }

  failSends() {
    const code = 'internal_error';
    fakeSocketServer.setHandler('message:send', () => ({code}));
    fakeServer.setError(SEND_MESSAGE_ROUTE, 500, code);
  }

  /** Stores a message of the patient once for each `clientMessageId`. */
  storeMessage({clientMessageId, text, mediaId}) {
    const media = mediaId ? buildMedia(mediaId) : null;
    return (
      this.messages.find(
        message => message.clientMessageId === clientMessageId,
      ) ??
      this.appendMessage({senderRole: 'patient', clientMessageId, text, media})
    );
  }

  /** Stores a message without a socket event. */
  appendMessage(overrides = {}) {
    const sequence = this.messages.length + 1;
    const message = buildMessage({sequence, ...overrides});
    this.messages.push(message);
    return message;
  }

  appendReplies(replyCount) {
    return Array.from({length: replyCount}, () => this.appendMessage());
  }

  async sendReply(text) {
    await fakeSocketServer.emitEvent('message:new', this.appendMessage({text}));
    await fakeSocketServer.emitEvent('thread:unread', this.getUnreadPayload());
  }

  private getThread() {
    const lastMessage = this.messages.at(-1) ?? null;
    return buildThread({lastMessage, unreadCount: this.unreadCount});
  }

  private getUnreadPayload() {
    return {threadId: 'thread-1', unreadCount: this.unreadCount};
  }

  private listPage({beforeSequence = Infinity, limit}) {
    return this.messages
      .filter(message => message.sequence < Number(beforeSequence))
      .reverse()
      .slice(0, Number(limit));
  }
}

function buildPageResponse(items) {
  return [200, {items, nextCursor: null}];
}
