import { Injectable } from '@nestjs/common';
import type { WebSocket } from 'ws';
import type { Checkpoint, LiveMessage } from '../common/live-events/live-events.schemas.js';

/** The sockets of this process, by topic. */
@Injectable()
export class SubscriptionRegistry {
  private readonly socketsByTopic = new Map<string, Set<WebSocket>>();

  /** Increases with each disconnect message, that is, whenever access may have been revoked. */
  accessVersion = 0;

  /** Every event that is visible in this checkpoint has been dispatched. */
  checkpoint?: Checkpoint;

  addSocket(socket: WebSocket, topics: string[]): void {
    for (const topic of topics) {
      const sockets = this.socketsByTopic.get(topic) ?? new Set();
      this.socketsByTopic.set(topic, sockets.add(socket));
    }
    socket.once('close', () => this.removeSocket(socket, topics));
  }

  dispatchMessage(message: LiveMessage): void {
    const sockets = new Set(
      message.topics.flatMap((topic) => [...(this.socketsByTopic.get(topic) ?? [])]),
    );
    if (message.type === 'disconnect') {
      this.accessVersion += 1;
      sockets.forEach((socket) => socket.close());
      return;
    }
    const { resource, id } = message;
    const payload = JSON.stringify({ event: 'change', data: { resource, id } });
    sockets.forEach((socket) => socket.send(payload));
  }

  disconnectAllSockets(): void {
    this.dispatchMessage({ type: 'disconnect', topics: [...this.socketsByTopic.keys()] });
  }

  private removeSocket(socket: WebSocket, topics: string[]): void {
    for (const topic of topics) {
      const sockets = this.socketsByTopic.get(topic);
      sockets?.delete(socket);
      if (sockets?.size === 0) {
        this.socketsByTopic.delete(topic);
      }
    }
  }
}
