import type {
  InspectionResult,
  JobPhotoUpdate,
  ServiceRecordInput,
  StageMoveInput,
} from '@/api/schema.generated';

/** The payloads are stored on the device: a change needs a new version in `queue-storage.ts`. */
interface PayloadByCommandType {
  move_stage: { jobId: string; body: StageMoveInput };
  add_job_note: { jobId: string; text: string };
  add_log_entry: { vehicleId: string; body: ServiceRecordInput; fileName?: string };
  add_receipt: { recordId: string; fileName: string };
  add_job_photo: { jobId: string; body: JobPhotoUpdate; fileName: string };
  record_inspection_result: { jobId: string; body: InspectionResult };
  mark_remaining_good: { jobId: string; itemNames: string[] };
}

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
