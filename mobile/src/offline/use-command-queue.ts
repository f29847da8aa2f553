import { createStore, useStore } from 'zustand';
import { useAppRuntime } from '@/context/app-runtime';
import { type CommandQueue, EMPTY_QUEUE_STATE, type QueueState } from './command-queue';
import type { Command, NewCommand } from './commands';

const SIGNED_OUT_STORE = createStore(() => EMPTY_QUEUE_STATE);

/** Null while signed out. */
export function useCommandQueue(): CommandQueue | null {
  return useStore(useAppRuntime().offlineStorage.store, (state) => state.queue);
}

export function useQueueState<Value>(selector: (state: QueueState) => Value): Value {
  return useStore(useCommandQueue()?.store ?? SIGNED_OUT_STORE, selector);
}

/** Oldest first. */
export function usePendingCommands(): Command[] {
  return useQueueState((state) => state.commands);
}

export function useEnqueueCommand(): (command: NewCommand) => Promise<void> {
  const queue = useCommandQueue();
  return async (command) => {
    if (!queue) {
      throw new Error(`Cannot enqueue ${command.type} without a session`);
    }
    await queue.enqueueCommand(command);
  };
}
