import {focusManager, noop, onlineManager} from '@tanstack/react-query';
import type {TokenSource} from '../api/httpClient';
import {createSocket, MAX_RECONNECT_DELAY_MS, type ApiSocket} from './socket';

const FIRST_RECONNECT_DELAY_MS = 200;

/** Owns an account's socket: open while the app is in the foreground and online. */
export class SocketConnection {
  readonly socket: ApiSocket;
  private isStarted = false;
  private handshakeToken = '';
  private reconnectCount = 0;
  private reconnectTimer?: ReturnType<typeof setTimeout>;

  constructor(
    apiUrl: string,
    private readonly tokens: TokenSource,
  ) {
    this.socket = createSocket(apiUrl, () => {
      this.handshakeToken = tokens.getAccessToken() ?? '';
      return this.handshakeToken;
    });
    this.socket.on('connect', () => {
      this.reconnectCount = 0;
    });
    // Socket.IO reconnects after a network failure, but not when the server closes or refuses it.
    this.socket.on('disconnect', reason => {
      if (reason === 'io server disconnect') {
        this.scheduleReconnect();
      }
    });
    this.socket.on('connect_error', error => {
      if (!this.socket.active) {
        this.handleRefusal(error.message);
      }
    });
  }

  /** Returns a function that closes the socket and stops monitoring. */
  startConnection(): () => void {
    const removeFocusListener = focusManager.subscribe(this.updateSocket);
    const removeOnlineListener = onlineManager.subscribe(this.updateSocket);
    this.isStarted = true;
    this.updateSocket();
    return () => {
      removeFocusListener();
      removeOnlineListener();
      this.isStarted = false;
      this.updateSocket();
    };
  }

  private updateSocket = (): void => {
    clearTimeout(this.reconnectTimer);
    const shouldBeOpen =
      this.isStarted && focusManager.isFocused() && onlineManager.isOnline();
    if (!shouldBeOpen) {
      this.socket.disconnect();
    } else if (!this.socket.active) {
      this.socket.connect();
    }
  };

  private async handleRefusal(errorCode: string): Promise<void> {
    if (errorCode === 'unauthorized') {
      // A revoked sign-in signs the patient out. Any other failure is retried below.
      await this.tokens.renewAccessToken(this.handshakeToken).catch(noop);
    }
    this.scheduleReconnect();
  }

  private scheduleReconnect(): void {
    if (this.isStarted) {
      const delayMs = FIRST_RECONNECT_DELAY_MS * 2 ** this.reconnectCount;
      this.reconnectCount += 1;
      this.reconnectTimer = setTimeout(
        this.updateSocket,
        Math.min(delayMs, MAX_RECONNECT_DELAY_MS),
      );
    }
  }
}
