import { createContext } from 'react';
import type { Garage, Location, User } from '@/api/schema.generated';
import { useRequiredContext } from './required-context';

/** Null while signed out. */
export const UserContext = createContext<User | null>(null);

/** Null unless the user is a staff member. */
export const GarageContext = createContext<Garage | null>(null);

/** Whether the session's WebSocket is subscribed. */
export const LiveStatusContext = createContext(false);

export function useCurrentUser(): User {
  return useRequiredContext(UserContext, 'UserContext');
}

export function useCurrentGarage(): Garage {
  return useRequiredContext(GarageContext, 'GarageContext');
}

/** The active and archived locations in scope. A new record takes one of `Garage.locations`. */
export function useAllLocations(): Location[] {
  const { locations, archivedLocations } = useCurrentGarage();
  return [...locations, ...archivedLocations];
}

export function useIsAdmin(): boolean {
  return useCurrentUser().staff?.role === 'admin';
}

export function useIsMechanic(): boolean {
  return useCurrentUser().staff?.role === 'mechanic';
}

/** Whether the server lets the user change prices, invoice and take payments. */
export function useCanBill(): boolean {
  const { canMechanicsBill } = useCurrentGarage();
  return !useIsMechanic() || canMechanicsBill;
}
