import type { LiveResource } from './schema.generated';

/** The server sends a heartbeat every 25 seconds. */
const HEARTBEAT_TIMEOUT_MS = 60_000;
const SUBSCRIPTION_TIMEOUT_MS = 15_000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 6000;
const SUBSCRIPTION_REFUSED_CLOSE_CODE = 4401;

interface Change {
  resource: LiveResource;
  id: string;
}

type ServerMessage =
  | { event: 'subscribed'; data: { cursor: string; missedChanges: Change[] | null } }
  | { event: 'heartbeat'; data?: { cursor: string } }
  | { event: 'change'; data: Change };

interface LiveHandlers {
  /** If `isResumed`, `onChange` has received every change since the previous subscription. */
  onSubscribe(isResumed: boolean): void;
  onDisconnect(): void;
  /** Called once per series of refusals, and if the first attempt of `open` fails to resume. */
  onFailure(): void;
  onChange(resource: LiveResource, id: string): void;
}

/**
 * A WebSocket subscription that reconnects, with exponential backoff and jitter, until `close` is
 * called. Each connection resumes from the cursor of the previous one, also after `close`.
 */
export class LiveConnection {
  private socket?: WebSocket;
  private timer?: ReturnType<typeof setTimeout>;
  private reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  private previousCloseCode?: number;
  private cursor: string | null = null;
  private fullRefetchDate?: string;
  private isReopening = false;

  constructor(
    private readonly apiUrl: string,
    private readonly credentials: Record<string, string>,
    private readonly handlers: LiveHandlers,
  ) {}

  open(): void {
    this.isReopening = this.hasCursor();
    this.reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    this.connectSocket();
  }

  close(): void {
    clearTimeout(this.timer);
    const { socket } = this;
    if (socket) {
      this.socket = undefined;
      // React Native ignores `close` until the socket has connected.
      socket.onopen = () => socket.close();
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
      this.handlers.onDisconnect();
    }
  }

  hasCursor(): boolean {
    return this.cursor !== null;
  }

  private connectSocket(): void {
    this.close();
    // Due dates and signed URLs change with the date, without an event.
    const cursor = this.fullRefetchDate === new Date().toDateString() ? this.cursor : null;
    const socket = new WebSocket(`${this.apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ ...this.credentials, cursor }));
    socket.onmessage = ({ data }) => this.handleMessage(JSON.parse(data));
    socket.onclose = ({ code }) => this.handleClose(code);
    // A close event follows every error.
    socket.onerror = () => undefined;
    this.socket = socket;
    this.startTimer(() => this.handleClose(), SUBSCRIPTION_TIMEOUT_MS);
  }

  private handleMessage(message: ServerMessage): void {
    this.startTimer(() => this.handleClose(), HEARTBEAT_TIMEOUT_MS);
    if (message.event === 'change') {
      this.handlers.onChange(message.data.resource, message.data.id);
      return;
    }
    this.cursor = message.data?.cursor ?? this.cursor;
    if (message.event === 'subscribed') {
      this.handleSubscription(message.data.missedChanges);
    }
  }

  private handleSubscription(missedChanges: Change[] | null): void {
    this.isReopening = false;
    this.previousCloseCode = undefined;
    this.reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    if (missedChanges) {
      missedChanges.forEach(({ resource, id }) => this.handlers.onChange(resource, id));
    } else {
      this.fullRefetchDate = new Date().toDateString();
    }
    this.handlers.onSubscribe(missedChanges !== null);
  }

  /** `code` is undefined after a timeout. */
  private handleClose(code?: number): void {
    this.close();
    const isNewRefusal =
      code === SUBSCRIPTION_REFUSED_CLOSE_CODE && code !== this.previousCloseCode;
    if (isNewRefusal || this.isReopening) {
      this.handlers.onFailure();
    }
    this.isReopening = false;
    this.previousCloseCode = code;
    this.startTimer(() => this.connectSocket(), (this.reconnectDelayMs * (1 + Math.random())) / 2);
    this.reconnectDelayMs = Math.min(this.reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  private startTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
