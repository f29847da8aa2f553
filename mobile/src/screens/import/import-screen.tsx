import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { ImportKind } from '@/api/imports';
import type { paths } from '@/api/schema.generated';
import { useOwnVehicle } from '@/api/vehicles';
import { FieldFrame } from '@/components/form/field-frame';
import { Chips } from '@/components/ui/chips';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { StateMessage } from '@/components/ui/state-message';
import { getDeviceCurrency } from '@/components/vehicles/device-defaults';
import { colors } from '@/constants/theme';
import { useCurrentGarage, useIsAdmin } from '@/context/account-context';
import { useSelectedLocation } from '@/hooks/use-selected-location';
import { formatVehicleName } from '@/lib/vehicles';
import { getDeviceTimeZone } from '@/lib/locale';
import { ImportSteps } from './import-steps';
import { MESSAGES_BY_KIND } from './import-messages';

type ImportParams = { kind: ImportKind; vehicleId?: string };

const GARAGE_PATHS = {
  customers: '/imports/customers',
  parts: '/imports/parts',
  service_history: '/imports/history',
} satisfies Record<string, keyof paths>;

function GarageImport({ kind }: { kind: keyof typeof GARAGE_PATHS }): ReactElement {
  const { name: garageName, locations } = useCurrentGarage();
  const selectedLocation = useSelectedLocation();
  const [locationId, setLocationId] = useState((selectedLocation ?? locations[0])?.id);
  const partsLocation =
    kind === 'parts' ? locations.find(({ id }) => id === locationId) : undefined;
  return (
    <ImportSteps
      target={{ kind, path: GARAGE_PATHS[kind], query: { locationId } }}
      targetName={partsLocation?.name ?? garageName}
      renderTargetSelector={({ previewFile }) =>
        partsLocation &&
        locations.length > 1 && (
          <FieldFrame label="Location">
            <Chips
              label="Location"
              options={locations.map(({ id, name }) => ({ value: id, label: name }))}
              value={locationId}
              onChange={(id) => {
                setLocationId(id);
                previewFile({ locationId: id });
              }}
              isWrapping
            />
          </FieldFrame>
        )
      }
    />
  );
}

function LogEntryImport({ vehicleId }: { vehicleId: string }): ReactElement {
  const vehicleQuery = useOwnVehicle(vehicleId);
  const query = {
    timeZone: getDeviceTimeZone(),
    currency: getDeviceCurrency(),
  };
  return (
    <QueryState query={vehicleQuery}>
      {(vehicle) => (
        <ImportSteps
          target={{ kind: 'log_entries', path: `/me/vehicles/${vehicle.id}/imports`, query }}
          targetName={formatVehicleName(vehicle)}
        />
      )}
    </QueryState>
  );
}

function ImportContent({ kind, vehicleId }: ImportParams): ReactElement {
  const isAdmin = useIsAdmin();
  if (kind === 'log_entries') {
    return vehicleId ? (
      <LogEntryImport vehicleId={vehicleId} />
    ) : (
      <StateMessage
        icon="car"
        title="Choose a vehicle first"
        message="Open a vehicle, then import its log entries from there."
      />
    );
  }
  return isAdmin ? (
    <GarageImport kind={kind} />
  ) : (
    <StateMessage
      icon="lock"
      color={colors.textMuted}
      title="Admins only"
      message={`Ask an admin of your garage to import ${MESSAGES_BY_KIND[kind].plural}.`}
    />
  );
}

export function ImportScreen({ route }: StaticScreenProps<ImportParams>): ReactElement {
  const { kind, vehicleId } = route.params;
  return (
    <Screen header={<ScreenHeader title={MESSAGES_BY_KIND[kind].title} />}>
      <ImportContent kind={kind} vehicleId={vehicleId} />
    </Screen>
  );
}
