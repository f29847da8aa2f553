import type { operations } from './schema.generated';
import { type ApiFile, useApiFile } from './use-api-file';

export type ImportKind = operations['getImportTemplate']['parameters']['path']['kind'];

export function useImportTemplate(kind: ImportKind): ApiFile {
  const name = `${kind.replace('_', '-')}-template.csv`;
  return useApiFile({ name, mimeType: 'text/csv' }, (api) =>
    api.GET('/imports/templates/{kind}', { params: { path: { kind } }, parseAs: 'arrayBuffer' }),
  );
}
