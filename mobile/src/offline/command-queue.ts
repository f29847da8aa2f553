import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { hasErrorCode, isRejection } from '@/api/api-error';
import { type CommandContext, type Lane, LANES, type Rejection } from './command-handler';
import { getCommandHandler } from './command-handlers';
import type { Command, NewCommand, QueueContent } from './commands';
import { readQueue, writeQueue } from './queue-storage';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

export interface QueueState extends QueueContent {
  /** True while the last attempt got no usable answer. A timeout therefore counts as offline. */
  isStalled: boolean;
  progressByCommandId: Record<string, number>;
}

export const EMPTY_QUEUE_STATE: QueueState = {
  commands: [],
  notices: [],
  isStalled: false,
  progressByCommandId: {},
};

/** One user's writes. Each is stored before it is sent, and removed only after the server answered. */
export class CommandQueue {
  readonly store = createStore(() => EMPTY_QUEUE_STATE);
  private readonly activeLanes = new Set<Lane>();
  private readonly unsubscribeFromNetwork = onlineManager.subscribe(() => this.startLanes());
  private lastUpdate: Promise<unknown> = Promise.resolve();
  private retryTimer?: ReturnType<typeof setTimeout>;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private isClosed = false;

  constructor(private readonly context: Omit<CommandContext, 'reportProgress'>) {}

  async open(): Promise<void> {
    await this.updateContent((content) => content);
    this.startLanes();
  }

  /** Stops sending. The stored commands wait for this user's next session. */
  close(): void {
    this.isClosed = true;
    this.unsubscribeFromNetwork();
    clearTimeout(this.retryTimer);
  }

  /** Resolves when the command is stored on the device. */
  async enqueueCommand(newCommand: NewCommand): Promise<void> {
    const command = { ...newCommand, id: randomUUID(), createdAt: new Date().toISOString() };
    await this.updateContent(({ commands }) => ({ commands: [...commands, command] }));
    this.startLanes();
  }

  dismissNotice(noticeId: string): Promise<void> {
    return this.updateContent(({ notices }) => ({
      notices: notices.filter(({ id }) => id !== noticeId),
    }));
  }

  /** Updates run one at a time, and start from storage, which another browser tab may have changed. */
  private updateContent(
    getChanges: (content: QueueContent) => Partial<QueueContent>,
  ): Promise<void> {
    const { userId } = this.context.session;
    const update = this.lastUpdate.then(async () => {
      const storedContent = await readQueue(userId);
      const content = { ...storedContent, ...getChanges(storedContent) };
      await writeQueue(userId, content);
      this.store.setState(content);
    });
    this.lastUpdate = update.catch(() => undefined);
    return update;
  }

  private startLanes(): void {
    LANES.filter((lane) => !this.activeLanes.has(lane)).forEach(
      (lane) => void this.drainLane(lane),
    );
  }

  private findNextCommand(lane: Lane): Command | undefined {
    const canSend = !this.isClosed && onlineManager.isOnline();
    return canSend
      ? this.store.getState().commands.find((command) => getCommandHandler(command).lane === lane)
      : undefined;
  }

  private async drainLane(lane: Lane): Promise<void> {
    this.activeLanes.add(lane);
    try {
      for (
        let command = this.findNextCommand(lane);
        command;
        command = this.findNextCommand(lane)
      ) {
        await this.completeCommand(command, await this.sendCommand(command));
        this.retryDelayMs = MIN_RETRY_DELAY_MS;
        this.store.setState({ isStalled: false });
      }
    } catch {
      this.scheduleRetry();
    } finally {
      this.activeLanes.delete(lane);
    }
  }

  /** Returns null on success. Throws when the outcome is unknown or the session has ended. */
  private async sendCommand(command: Command): Promise<Rejection | null> {
    const handler = getCommandHandler(command);
    const context: CommandContext = {
      ...this.context,
      reportProgress: (progress) =>
        this.store.setState({ progressByCommandId: { [command.id]: progress } }),
    };
    try {
      await handler.sendCommand(command, context);
      return null;
    } catch (error) {
      // SERVICE_UNAVAILABLE with a 4xx status comes from a proxy or a Wi-Fi portal, not the server.
      if (!isRejection(error) || hasErrorCode(error, 'UNAUTHENTICATED', 'SERVICE_UNAVAILABLE')) {
        throw error;
      }
      return handler.handleRejection(command, error, context);
    }
  }

  private completeCommand({ id, subject }: Command, rejection: Rejection | null): Promise<void> {
    return this.updateContent(({ commands, notices }) => ({
      commands: commands
        .flatMap((command) => rejection?.replaceCommand?.(command) ?? [command])
        .filter((command) => command.id !== id),
      notices: rejection ? [...notices, { id, subject, message: rejection.message }] : notices,
    }));
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    this.store.setState({ isStalled: true, progressByCommandId: {} });
    if (!this.isClosed) {
      this.retryTimer = setTimeout(() => this.startLanes(), this.retryDelayMs);
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }
}
