import {act} from '@testing-library/react-native';
import {EventEmitter} from 'node:events';

/** The part of a `socket.io-client` socket that the app uses. */
class FakeSocket extends EventEmitter {
  active = false;
  connected = false;

  constructor(
    private server,
    private options,
  ) {
    super();
  }

  connect() {
    this.options.auth(({token}) => {
      this.server.handshakeTokens.push(token);
      if (this.server.refusedTokens.includes(token)) {
        this.emit('connect_error', new Error('unauthorized'));
      } else {
        this.active = this.connected = true;
        this.emit('connect');
      }
    });
  }

  disconnect(reason = 'io client disconnect') {
    this.active = this.connected = false;
    this.emit('disconnect', reason);
  }

  off(eventName, listener?) {
    return listener
      ? super.off(eventName, listener)
      : this.removeAllListeners(eventName);
  }

  async emitWithAck(eventName, payload) {
    return this.server.answerEvent(eventName, payload);
  }
}

/** Answers the app's socket. An event without a handler times out at once. */
class FakeSocketServer {
  socket;
  handshakeTokens = [];
  refusedTokens = [];
  private handlers = new Map();
  private events = [];

  resetServer() {
    this.handshakeTokens = [];
    this.refusedTokens = [];
    this.handlers.clear();
    this.events = [];
  }

  createSocket(options) {
    this.socket = new FakeSocket(this, options);
    return this.socket;
  }

  /** `handler` takes the payload and returns the acknowledgement, or a promise of it. */
  setHandler(eventName, handler) {
    this.handlers.set(eventName, handler);
  }

  listPayloads(eventName) {
    return this.events
      .filter(event => event.eventName === eventName)
      .map(event => event.payload);
  }

  answerEvent(eventName, payload) {
    this.events.push({eventName, payload});
    if (!this.handlers.has(eventName)) {
      throw new Error('operation has timed out');
    }
    return this.handlers.get(eventName)(payload);
  }

  /** As on the real server, the event is lost while the socket is closed. */
  async emitEvent(eventName, payload) {
    if (this.socket.connected) {
      await act(async () => this.socket.emit(eventName, payload));
    }
  }

  /** Closes the socket and refuses its token from now on. */
  async revokeToken() {
    this.refusedTokens.push(this.handshakeTokens.at(-1));
    await act(async () => this.socket.disconnect('io server disconnect'));
  }
}

export const fakeSocketServer = new FakeSocketServer();

/** Replaces `io` of `socket.io-client`. */
export function io(_url, options) {
  return fakeSocketServer.createSocket(options);
}
