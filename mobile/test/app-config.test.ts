import { readFileSync } from 'node:fs';
import createAppConfig from '../app.config';

jest.mock('node:fs', () => ({ ...jest.requireActual('node:fs'), readFileSync: jest.fn() }));

function getCacheVersion(schemaSource) {
  readFileSync.mockImplementation((path) =>
    path.endsWith('schema.generated.ts') ? schemaSource : '',
  );
  return createAppConfig({ config: { plugins: [] } }).extra.cacheVersion;
}

it('changes cacheVersion when a generated type changes', () => {
  expect(getCacheVersion('total: number')).not.toBe(getCacheVersion('total: string'));
});

it('keeps cacheVersion while the sources are unchanged', () => {
  expect(getCacheVersion('total: number')).toBe(getCacheVersion('total: number'));
});
