import type { Rejection } from './command-handler';
import type { Command, QueueContent } from './commands';

/** Returns the queue after the server's answer to a command. `rejection` is null on success. */
export function removeCommand(
  content: QueueContent,
  { id, subject }: Command,
  rejection: Rejection | null,
): QueueContent {
  const { commands, notices } = content;
  // Another browser tab has handled the answer. A repeated rejection would drop newer moves.
  if (!commands.some((command) => command.id === id)) {
    return content;
  }
  return {
    commands: commands
      .flatMap((command) => rejection?.replaceCommand?.(command) ?? [command])
      .filter((command) => command.id !== id),
    notices: rejection ? [...notices, { id, subject, message: rejection.message }] : notices,
  };
}
