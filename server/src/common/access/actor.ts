export interface IdempotentRequest {
  callerId: string;
  key: string;
  requestHash: string;
  receivedAt: Date;
  /** Set by `runOnce` when it returns a stored result. */
  isReplay?: boolean;
}

/** The caller of a use case. `Staff` and `Session` extend it. */
export interface Actor {
  /** Null for a caller without a session, and for the server's own tasks. */
  userId: string | null;
  /** Set for staff. */
  garageId?: string;
  /** Identifies the caller's link: its token, or the location ID of a booking page. */
  linkKey?: string;
  /** Set when a request to an `@Idempotent` route has the `Idempotency-Key` header. */
  idempotentRequest?: IdempotentRequest;
}

export interface UserActor extends Actor {
  userId: string;
}

/** A task, a command, or a caller who has no session yet. */
export const SYSTEM_ACTOR: Actor = { userId: null };
