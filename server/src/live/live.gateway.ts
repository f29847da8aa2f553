import { Logger } from '@nestjs/common';
import { type OnGatewayConnection, WebSocketGateway } from '@nestjs/websockets';
import { WebSocket } from 'ws';
import { ZodError } from 'zod';
import { SessionsService } from '../accounts/auth/sessions.service.js';
import { ApiError } from '../common/errors/api-error.js';
import { isConnectionError, isDatabaseTimeout } from '../common/errors/database-errors.js';
import {
  type Credentials,
  credentialsSchema,
  resumptionRequestSchema,
} from '../common/live-events/live-events.schemas.js';
import { Metrics } from '../common/metrics/metrics.service.js';
import { getThreadTopic } from '../job-content/messages/messages.repository.js';
import { ShareLinksService } from '../jobs/share-links/share-links.service.js';
import { TrackingService } from '../jobs/tracking/tracking.service.js';
import { LiveCursorsService } from './live-cursors.service.js';
import { SubscriptionRegistry } from './subscription-registry.js';

const CREDENTIALS_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 25_000;
/** A cursor lists the transactions that were in progress. */
const MAX_MESSAGE_BYTES = 16_384;
const SUBSCRIPTION_REFUSED_CLOSE_CODE = 4401;
const INTERNAL_ERROR_CLOSE_CODE = 1011;
const TRY_AGAIN_LATER_CLOSE_CODE = 1013;

/** A client sends its credentials as the first message, so that no URL or log holds a token. */
@WebSocketGateway({ path: '/live', maxPayload: MAX_MESSAGE_BYTES })
export class LiveGateway implements OnGatewayConnection {
  private readonly logger = new Logger(LiveGateway.name);
  private socketCount = 0;
  /** The sockets that have been sent their missed changes. */
  private readonly topicsByResumedSocket = new WeakMap<WebSocket, string[]>();

  constructor(
    private readonly sessionsService: SessionsService,
    private readonly trackingService: TrackingService,
    private readonly shareLinksService: ShareLinksService,
    private readonly registry: SubscriptionRegistry,
    private readonly cursorsService: LiveCursorsService,
    metrics: Metrics,
  ) {
    metrics.registerGauge('live_sockets', 'Open WebSockets', () => this.socketCount);
  }

  handleConnection(socket: WebSocket): void {
    this.socketCount += 1;
    const credentialsTimer = setTimeout(() => socket.close(), CREDENTIALS_TIMEOUT_MS);
    // A message, not a ping frame: clients cannot observe pings, and need to detect a dead socket.
    const heartbeatTimer = setInterval(() => this.sendHeartbeat(socket), HEARTBEAT_INTERVAL_MS);
    socket.once('message', (message: Buffer) => {
      clearTimeout(credentialsTimer);
      this.subscribeSocket(socket, message).catch((error: unknown) =>
        this.handleSubscriptionError(socket, error),
      );
    });
    socket.once('close', () => {
      this.socketCount -= 1;
      clearTimeout(credentialsTimer);
      clearInterval(heartbeatTimer);
    });
  }

  private handleSubscriptionError(socket: WebSocket, error: unknown): void {
    if (error instanceof ApiError || error instanceof ZodError || error instanceof SyntaxError) {
      socket.close(SUBSCRIPTION_REFUSED_CLOSE_CODE);
    } else if (isConnectionError(error) || isDatabaseTimeout(error)) {
      // Not logged: during an outage, every client repeats this every few seconds.
      socket.close(TRY_AGAIN_LATER_CLOSE_CODE);
    } else {
      this.logger.error(error);
      socket.close(INTERNAL_ERROR_CLOSE_CODE);
    }
  }

  private sendHeartbeat(socket: WebSocket): void {
    const { checkpoint } = this.registry;
    const topics = this.topicsByResumedSocket.get(socket);
    const cursor = checkpoint && topics && this.cursorsService.createCursor(checkpoint, topics);
    socket.send(JSON.stringify({ event: 'heartbeat', data: cursor && { cursor } }));
  }

  private async subscribeSocket(socket: WebSocket, message: Buffer): Promise<void> {
    const { accessVersion } = this.registry;
    const request: unknown = JSON.parse(message.toString());
    const { cursor } = resumptionRequestSchema.parse(request);
    const topics = await this.listTopics(credentialsSchema.parse(request));
    if (accessVersion !== this.registry.accessVersion) {
      // A revocation arrived during the query, so `topics` may be stale.
      return this.subscribeSocket(socket, message);
    }
    if (socket.readyState !== WebSocket.OPEN) {
      return;
    }
    this.registry.addSocket(socket, topics);
    if (cursor === undefined) {
      socket.send(JSON.stringify({ event: 'subscribed' }));
      return;
    }
    const data = await this.cursorsService.resumeSubscription(cursor, topics);
    socket.send(JSON.stringify({ event: 'subscribed', data }));
    this.topicsByResumedSocket.set(socket, topics);
  }

  private async listTopics(credentials: Credentials): Promise<string[]> {
    if ('shareToken' in credentials) {
      const job = await this.shareLinksService.resolveJob(credentials.shareToken);
      return [job.id];
    }
    if ('trackingToken' in credentials) {
      const jobId = await this.trackingService.resolveJobId(credentials.trackingToken);
      return [jobId, getThreadTopic(jobId)];
    }
    const { id, userId, staff } = await this.sessionsService.requireSession(
      credentials.sessionToken,
    );
    return staff ? [id, userId, staff.garageId, ...staff.locationIds] : [id, userId];
  }
}
