import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '@/api/client';
import type { AppServices } from '@/platform/app-services';
import type { Session, SessionStore } from '@/stores/session-store';
import type { Command, CommandType } from './commands';

/** Each partition sends its commands in order, independently of the other. */
export const QUEUE_PARTITIONS = ['data', 'upload'] as const;
export type QueuePartition = (typeof QUEUE_PARTITIONS)[number];

export interface CommandContext {
  /** Bound to `session`, so a command is never sent as another user. */
  api: ApiClient;
  session: Session;
  sessionStore: SessionStore;
  services: AppServices;
  queryClient: QueryClient;
  /** Takes a fraction from 0 to 1. */
  reportProgress(progress: number): void;
  /** Call it before a request that cannot be undone. Resolves to false if the command is already cancelled. */
  preventCancellation(): Promise<boolean>;
  /** True if no command of the same type follows in the queue. */
  isLastOfType(): boolean;
}

export interface Rejection {
  /** The `message` of the `SyncNotice`. */
  message: string;
  /** Returns what replaces a queued command, the refused one included. By default only that one is removed. */
  replaceCommand?(command: Command): Command[];
}

export interface CommandHandler<Type extends CommandType> {
  partition: QueuePartition;
  /** Resolves after the cache shows the result. It must be safe to repeat. */
  sendCommand(command: Command<Type>, context: CommandContext): Promise<void>;
  /** If it throws, the command stays queued. */
  handleRejection(
    command: Command<Type>,
    error: unknown,
    context: CommandContext,
  ): Promise<Rejection> | Rejection;
}
