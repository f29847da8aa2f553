import { useState } from 'react';
import { useAppRuntime } from '@/context/app-runtime';
import type { Coordinates } from '@/platform/app-services';

export interface NearMe {
  notice: 'explanation' | 'denied' | 'unavailable' | null;
  /** Shows the rationale while the permission is undetermined, and otherwise requests the position. */
  startSearch: () => Promise<void>;
  locateDevice: () => Promise<void>;
  dismissNotice: () => void;
}

/** Three decimals are about 100 m, so the exact position stays on the phone. */
function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

export function useNearMe(onPosition: (position: Coordinates) => void): NearMe {
  const { locationGateway } = useAppRuntime().services;
  const [notice, setNotice] = useState<NearMe['notice']>(null);

  function applyPosition(position: Coordinates | null): void {
    setNotice(position ? null : 'denied');
    if (position) {
      onPosition(roundCoordinates(position));
    }
  }

  function locateDevice(): Promise<void> {
    return locationGateway.requestPosition().then(applyPosition, () => setNotice('unavailable'));
  }

  async function startSearch(): Promise<void> {
    if (await locationGateway.isPermissionUndetermined()) {
      setNotice('explanation');
    } else {
      await locateDevice();
    }
  }

  return { notice, startSearch, locateDevice, dismissNotice: () => setNotice(null) };
}
