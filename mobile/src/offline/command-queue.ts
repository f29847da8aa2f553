import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { hasErrorCode, isRejection } from '@/api/api-error';
import { getErrorMessage } from '@/api/error-messages';
import {
  type CommandContext,
  type QueuePartition,
  QUEUE_PARTITIONS,
  type Rejection,
} from './command-handler';
import { getCommandHandler } from './command-handlers';
import {
  type Command,
  getFileName,
  getRecordId,
  type NewCommand,
  type QueueContent,
} from './commands';
import { readQueue, writeQueue } from './queue-storage';
import { removeCommand } from './remove-command';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;
/** Long, because each attempt sends a whole photo. */
const UPLOAD_PAUSE_MS = 30 * 60_000;

export interface QueueState extends QueueContent {
  /** True after an attempt without a usable response, including a timeout. Shown as offline. */
  isStalled: boolean;
  /** Commands that the server has answered with `INTERNAL_ERROR`. They are still retried. */
  failedCommandIds: ReadonlySet<string>;
  progressByCommandId: Record<string, number>;
  /** Why uploads are paused. Null once the user has dismissed it. */
  uploadPauseMessage: string | null;
}

export const EMPTY_QUEUE_STATE: QueueState = {
  commands: [],
  notices: [],
  isStalled: false,
  failedCommandIds: new Set(),
  progressByCommandId: {},
  uploadPauseMessage: null,
};

/** A persistent queue of one user's commands. A command is removed only after its response. */
export class CommandQueue {
  readonly store = createStore(() => EMPTY_QUEUE_STATE);
  private readonly activePartitions = new Set<QueuePartition>();
  private readonly discardedCommandIds = new Set<string>();
  private readonly uncancellableCommandIds = new Set<string>();
  private readonly unsubscribeFromNetwork = onlineManager.subscribe(() => this.startPartitions());
  private lastUpdate: Promise<unknown> = Promise.resolve();
  private retryTimer?: ReturnType<typeof setTimeout>;
  private uploadPauseTimer?: ReturnType<typeof setTimeout>;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private isClosed = false;

  constructor(
    private readonly context: Omit<
      CommandContext,
      'reportProgress' | 'preventCancellation' | 'isLastOfType'
    >,
  ) {}

  async open(): Promise<void> {
    await this.updateContent((content) => content);
    this.startPartitions();
  }

  /** Stops sending. The commands remain in storage until this user's next session. */
  close(): void {
    this.isClosed = true;
    this.unsubscribeFromNetwork();
    clearTimeout(this.uploadPauseTimer);
    clearTimeout(this.retryTimer);
  }

  /** Resolves when the command is stored on the device. */
  async enqueueCommand(newCommand: NewCommand): Promise<void> {
    const command = { ...newCommand, id: randomUUID(), createdAt: new Date().toISOString() };
    await this.updateContent(({ commands }) => ({ commands: [...commands, command] }));
    this.startPartitions();
  }

  /** Removes `command` and its file. Returns false if the server may already have applied it. */
  async cancelCommand(command: Command<'add_job_photo'>): Promise<boolean> {
    if (this.uncancellableCommandIds.has(command.id)) {
      return false;
    }
    const isQueued = this.hasCommand(command);
    await this.completeCommand(command, null);
    this.store.setState(({ isStalled, commands }) => ({
      isStalled: isStalled && commands.length > 0,
    }));
    return isQueued;
  }

  dismissNotice(noticeId: string): Promise<void> {
    return this.updateContent(({ notices }) => ({
      notices: notices.filter(({ id }) => id !== noticeId),
    }));
  }

  /** Removes `commandId` at its next `INTERNAL_ERROR`. Immediate removal could race with a success. */
  discardFailedCommand(commandId: string): void {
    this.discardedCommandIds.add(commandId);
    this.startPartitions();
  }

  resumeUploads(): void {
    clearTimeout(this.uploadPauseTimer);
    this.uploadPauseTimer = undefined;
    this.dismissUploadPause();
    this.startPartitions();
  }

  dismissUploadPause(): void {
    this.store.setState({ uploadPauseMessage: null });
  }

  private pauseUploads(error: unknown): void {
    this.store.setState({ uploadPauseMessage: getErrorMessage(error), progressByCommandId: {} });
    if (!this.isClosed) {
      this.uploadPauseTimer = setTimeout(() => this.resumeUploads(), UPLOAD_PAUSE_MS);
    }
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

  private hasCommand(command: Command): boolean {
    return this.store.getState().commands.some(({ id }) => id === command.id);
  }

  private async preventCancellation(command: Command): Promise<boolean> {
    this.uncancellableCommandIds.add(command.id);
    // An earlier cancellation may still be writing to storage.
    await this.lastUpdate;
    return this.hasCommand(command);
  }

  private startPartitions(): void {
    for (const partition of QUEUE_PARTITIONS) {
      if (!this.activePartitions.has(partition)) {
        void this.drainPartition(partition);
      }
    }
  }

  private findNextCommand(
    partition: QueuePartition,
    skippedRecordIds: Set<string>,
  ): Command | undefined {
    if (this.isClosed || !onlineManager.isOnline()) {
      return undefined;
    }
    const { commands } = this.store.getState();
    return commands.find(
      (command) =>
        getCommandHandler(command).partition === partition &&
        !(this.uploadPauseTimer !== undefined && getFileName(command)) &&
        !skippedRecordIds.has(getRecordId(command)),
    );
  }

  /** A server error delays only the commands of the same record. Any other failure stops the partition. */
  private async drainPartition(partition: QueuePartition): Promise<void> {
    const skippedRecordIds = new Set<string>();
    this.activePartitions.add(partition);
    try {
      let command = this.findNextCommand(partition, skippedRecordIds);
      while (command) {
        if (!(await this.attemptCommand(command))) {
          skippedRecordIds.add(getRecordId(command));
        }
        this.store.setState({ isStalled: false });
        command = this.findNextCommand(partition, skippedRecordIds);
      }
    } catch {
      this.store.setState({ isStalled: true });
      this.scheduleRetry();
    } finally {
      this.activePartitions.delete(partition);
    }
  }

  /** Returns false after `INTERNAL_ERROR`, which blocks the later commands of the same record. */
  private async attemptCommand(command: Command): Promise<boolean> {
    try {
      await this.completeCommand(command, await this.sendCommand(command));
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
      return true;
    } catch (error) {
      if (hasErrorCode(error, 'MEDIA_STORE_FULL', 'UPLOAD_QUOTA_EXCEEDED')) {
        this.pauseUploads(error);
        return true;
      }
      if (!hasErrorCode(error, 'INTERNAL_ERROR')) {
        throw error;
      }
      this.store.setState((state) => ({
        failedCommandIds: new Set(state.failedCommandIds).add(command.id),
      }));
      this.scheduleRetry();
      return false;
    }
  }

  /** Returns null on success. Throws when the outcome is unknown or the session has ended. */
  private async sendCommand(command: Command): Promise<Rejection | null> {
    const handler = getCommandHandler(command);
    const context: CommandContext = {
      ...this.context,
      preventCancellation: () => this.preventCancellation(command),
      isLastOfType: () =>
        this.store
          .getState()
          .commands.filter(({ type }) => type === command.type)
          .at(-1)?.id === command.id,
      reportProgress: (progress) =>
        this.store.setState({ progressByCommandId: { [command.id]: progress } }),
    };
    try {
      await handler.sendCommand(command, context);
      return null;
    } catch (error) {
      const isRefused = isRejection(error) && !hasErrorCode(error, 'UNAUTHENTICATED');
      const isDiscarded =
        hasErrorCode(error, 'INTERNAL_ERROR') && this.discardedCommandIds.has(command.id);
      if (!isRefused && !isDiscarded && this.hasCommand(command)) {
        throw error;
      }
      return handler.handleRejection(command, error, context);
    }
  }

  private async completeCommand(command: Command, rejection: Rejection | null): Promise<void> {
    await this.updateContent((content) => removeCommand(content, command, rejection));
    // Only after the removal, because a stored command needs its file in order to be repeated.
    const fileName = getFileName(command);
    if (fileName) {
      await this.context.services.photoGateway.deletePhoto(fileName).catch(console.error);
    }
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    this.store.setState({ progressByCommandId: {} });
    if (!this.isClosed) {
      this.retryTimer = setTimeout(() => this.startPartitions(), this.retryDelayMs);
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }
}
