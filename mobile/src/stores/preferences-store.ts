import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { JobPhotoTarget } from '@/offline/commands';
import type { Coordinates } from '@/platform/app-services';

/** What a photo is picked for. Only a job's photo can be saved without its screen. */
export type PhotoTarget = JobPhotoTarget | 'receipt' | 'logo';

export interface Preferences {
  /** Null selects all locations. */
  selectedLocationId?: string | null;
  /** True after the user has asked for push notifications on this device. */
  isPushRequested?: boolean;
  /** True while a garage account shows its owner area. */
  isInOwnerArea?: boolean;
  /** The point from which the directory measures distances. `name` is null for the device's position. */
  searchOrigin?: { name: string | null; position: Coordinates };
  /** True from submitting Garage Setup until the form for a further location has opened. */
  isLocationFormPending?: boolean;
  /** The garage whose setup checklist is dismissed or complete. */
  dismissedSetupGarageId?: string;
  /** Set while a photo picker is open. */
  photoRecoveryTarget?: PhotoTarget;
  /** A receipt or logo that this launch recovered, until the next pick. `uri` is temporary. */
  recoveredPhoto?: { target: PhotoTarget; uri: string };
}

type PreferencesByUserId = Record<string, Preferences | undefined>;

export type PreferencesStore = StoreApi<PreferencesByUserId>;

export function createPreferencesStore(): PreferencesStore {
  return createStore<PreferencesByUserId>()(
    persist(() => ({}), {
      name: 'baylight.preferences',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
}
