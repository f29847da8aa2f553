import type { PayloadByCommandType } from './stored-payloads';

export type CommandType = keyof PayloadByCommandType;

/** `subject` names the record in a notice, such as a job number. */
export type NewCommand<Type extends CommandType = CommandType> = {
  [Key in Type]: { type: Key; subject: string } & PayloadByCommandType[Key];
}[Type];

/** `id` is also the idempotency key. */
export type Command<Type extends CommandType = CommandType> = {
  [Key in Type]: {
    type: Key;
    subject: string;
    id: string;
    createdAt: string;
  } & PayloadByCommandType[Key];
}[Type];

/** Returns the ID of the record that `command` changes. */
export function getRecordId(command: Command): string {
  if ('jobId' in command) {
    return command.jobId;
  }
  return 'vehicleId' in command ? command.vehicleId : command.recordId;
}

/** Returns the name of the stored photo that `command` uploads, if it has one. */
export function getFileName(command: Command): string | undefined {
  return 'fileName' in command ? command.fileName : undefined;
}

/** Reports a command that the server refused. It stays until the user dismisses it. */
export interface SyncNotice {
  id: string;
  subject: string;
  message: string;
}

export interface QueueContent {
  commands: Command[];
  notices: SyncNotice[];
}

/** The job and attributes that a picked photo is saved with. */
export type JobPhotoTarget = Pick<Command<'add_job_photo'>, 'jobId' | 'subject' | 'body'>;
