import type { Request } from 'express';
import { requireFound } from '../errors/api-error.js';
import type { Actor, UserActor } from './actor.js';

export const STAFF_ROLES = ['admin', 'advisor', 'mechanic'] as const;

/** The caller's membership of a garage. Queries filter by `garageId` or `locationIds`. */
export interface Staff extends UserActor {
  id: string;
  name: string;
  garageId: string;
  role: (typeof STAFF_ROLES)[number];
  locationIds: string[];
}

export interface Session extends UserActor {
  id: string;
  staff: Staff | null;
}

export interface SessionRequest extends Request {
  session?: Session;
  actor?: Actor;
}

/** Throws NOT_FOUND unless `staff.locationIds` includes `locationId`. */
export function requireLocationInScope(staff: Staff, locationId: string): string {
  return requireFound(
    staff.locationIds.find((id) => id === locationId),
    'location',
    { locationId },
  );
}

/** Returns the locations that a list covers: `locationId`, or the whole scope when it is absent. */
export function selectLocationIds(staff: Staff, locationId: string | undefined): string[] {
  return locationId ? [requireLocationInScope(staff, locationId)] : staff.locationIds;
}
