import { lightFormat } from 'date-fns';
import { useCurrentTime } from '@/hooks/use-current-time';
import { getDeviceCountryCode } from '@/lib/locale';
import type { operations, Vehicle } from './schema.generated';
import { type ApiFile, useApiFile } from './use-api-file';

const EXPORT_BODY_TIMEOUT_MS = 10 * 60_000;

export type ExportKind = operations['exportRecords']['parameters']['path']['kind'];

export function useExportFile(kind: ExportKind, locationId: string | undefined): ApiFile {
  const date = lightFormat(useCurrentTime(), 'yyyy-MM-dd');
  return useApiFile(
    { name: `${kind}-${date}.csv`, mimeType: 'text/csv' },
    (api) =>
      api.GET('/exports/{kind}', {
        params: { path: { kind }, query: { locationId } },
        parseAs: 'arrayBuffer',
      }),
    EXPORT_BODY_TIMEOUT_MS,
  );
}

export function useHistoryPdf({ id, plate }: Vehicle): ApiFile {
  const name = `service-history-${plate.replace(/[^A-Z0-9]/g, '')}.pdf`;
  return useApiFile({ name, mimeType: 'application/pdf' }, (api) =>
    api.GET('/me/vehicles/{id}/history/pdf', {
      params: { path: { id }, query: { countryCode: getDeviceCountryCode() } },
      parseAs: 'arrayBuffer',
    }),
  );
}
