import type { LiveResource } from './schema.generated';

/** The server sends a heartbeat every 25 seconds. */
const HEARTBEAT_TIMEOUT_MS = 60_000;
const MIN_RECONNECT_DELAY_MS = 250;
const MAX_RECONNECT_DELAY_MS = 15_000;
const SUBSCRIPTION_REFUSED_CLOSE_CODE = 4401;

type ServerMessage =
  | { event: 'subscribed' | 'heartbeat' }
  | { event: 'change'; data: { resource: LiveResource; id: string } };

interface LiveHandlers {
  onSubscribe(): void;
  onDisconnect(): void;
  /** Called once per series of consecutive refusals. */
  onRefusal(): void;
  onChange(resource: LiveResource, id: string): void;
}

/** A WebSocket subscription that reconnects, with exponential backoff, until `close` is called. */
export class LiveConnection {
  private socket?: WebSocket;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  private previousCloseCode?: number;

  constructor(
    private readonly apiUrl: string,
    private readonly credentials: Record<string, string>,
    private readonly handlers: LiveHandlers,
  ) {}

  open(): void {
    this.close();
    const socket = new WebSocket(`${this.apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify(this.credentials));
    socket.onmessage = ({ data }) => this.handleMessage(JSON.parse(data));
    socket.onclose = ({ code }) => this.handleClose(code);
    // A close event follows every error.
    socket.onerror = () => undefined;
    this.socket = socket;
    this.scheduleReconnect(HEARTBEAT_TIMEOUT_MS);
  }

  close(): void {
    clearTimeout(this.reconnectTimer);
    if (this.socket) {
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.handlers.onDisconnect();
    }
  }

  private handleMessage(message: ServerMessage): void {
    this.scheduleReconnect(HEARTBEAT_TIMEOUT_MS);
    if (message.event === 'subscribed') {
      this.reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      this.handlers.onSubscribe();
    } else if (message.event === 'change') {
      this.handlers.onChange(message.data.resource, message.data.id);
    }
  }

  private handleClose(code: number): void {
    this.handlers.onDisconnect();
    if (code === SUBSCRIPTION_REFUSED_CLOSE_CODE && code !== this.previousCloseCode) {
      this.handlers.onRefusal();
    }
    this.previousCloseCode = code;
    this.scheduleReconnect(this.reconnectDelayMs);
    this.reconnectDelayMs = Math.min(this.reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  private scheduleReconnect(delayMs: number): void {
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = setTimeout(() => this.open(), delayMs);
  }
}
