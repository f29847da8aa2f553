// Queue format version 1. These types are independent of the generated ones, so an incompatible
// API change fails the type check in the command's handler, which must then convert the payload.

type StoredStage =
  | 'received'
  | 'inspection'
  | 'awaiting_approval'
  | 'in_progress'
  | 'quality_check'
  | 'ready'
  | 'delivered'
  | 'cancelled';

interface StoredStageMove {
  stage: StoredStage;
  expectedStage: StoredStage;
  note?: string | null;
  odometer?: number;
  nextService?: { dueDate?: string | null; dueOdometer?: number | null } | null;
  confirmNegativeStock?: boolean;
  shouldUseRemainingParts?: boolean;
  shouldReturnUsedParts?: boolean;
}

interface StoredLogEntry {
  date: string;
  odometer: number | null;
  description: string;
  cost: number;
  currency?: string;
  timeZone?: string;
}

interface StoredJobPhoto {
  caption?: string | null;
  isShared?: boolean;
  inspectionItemName?: string;
  isExistingDamage?: boolean;
}

interface StoredInspectionResult {
  name: string;
  rating?: 'urgent' | 'advisory' | 'good';
  note?: string | null;
}

/** A change that invalidates a stored payload needs a new `FORMAT_VERSION` and a migration. */
export interface PayloadByCommandType {
  move_stage: { jobId: string; body: StoredStageMove };
  add_job_note: { jobId: string; text: string };
  add_log_entry: { vehicleId: string; body: StoredLogEntry; fileName?: string };
  add_receipt: { recordId: string; fileName: string };
  add_job_photo: { jobId: string; body: StoredJobPhoto; fileName: string };
  record_inspection_result: { jobId: string; body: StoredInspectionResult };
  mark_remaining_good: { jobId: string; itemNames: string[] };
  start_timer: { jobId: string; staffId: string };
  stop_timer: { jobId: string; staffId: string };
}
