import { hash } from 'node:crypto';
import { openApiDocument } from './access-case.js';

const SEED = process.env.FUZZ_SEED ?? '1';
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** The first value of each format is well-formed. */
const VALUES_BY_FORMAT = {
  uuid: [UNKNOWN_ID],
  email: ['unknown@example.com'],
  date: ['2020-01-01', '2027-02-30', '0000-01-01', '0001-01-01', '9999-12-31'],
  'date-time': [
    '2020-01-01T00:00:00Z',
    '2027-02-30T00:00:00Z',
    '0000-01-01T00:00:00Z',
    '2020-01-01T00:00:00+23:59',
    `2999-01-01T00:00:00.${'1'.repeat(300)}Z`,
    '9999-12-31T23:59:59-12:00',
  ],
};

/** Has the fields of every composite sort key. Each operation ignores those of the others. */
const SORT_KEY = {
  id: UNKNOWN_ID,
  name: 'text',
  searchText: 'text',
  sortName: 'text',
  sortDistance: 1,
  sequenceNumber: 1,
  date: '2020-01-01',
  start: '2020-01-01T00:00:00Z',
  createdAt: '2020-01-01T00:00:00Z',
};

const MALFORMED_CURSORS = [
  'a\0b',
  0.5,
  Number.MAX_SAFE_INTEGER,
  { ...SORT_KEY, id: 'text' },
  { ...SORT_KEY, name: 'a\0b', searchText: 'a\0b', sortName: 'a\0b', date: '0000-01-01' },
  { ...SORT_KEY, sortDistance: Number.MAX_VALUE, sequenceNumber: Number.MAX_SAFE_INTEGER },
  ...VALUES_BY_FORMAT['date-time'].map((start) => ({ ...SORT_KEY, start, createdAt: start })),
].map((cursor) => Buffer.from(JSON.stringify(cursor)).toString('base64url'));

function listAlternatives(schema) {
  if (schema.$ref) {
    return listAlternatives(openApiDocument.components.schemas[schema.$ref.split('/').at(-1)]);
  }
  if (schema.type) {
    return [schema];
  }
  return (schema.anyOf ?? schema.oneOf ?? schema.allOf)?.flatMap(listAlternatives) ?? [schema];
}

/** Returns a value for an optional object or array item that the access case omits. */
function createSampleValue(parentSchema) {
  const [schema] = listAlternatives(parentSchema);
  if (schema.properties) {
    return Object.fromEntries(
      (schema.required ?? []).map((key) => [key, createSampleValue(schema.properties[key])]),
    );
  }
  const valueByType = { string: 'text', number: 1, integer: 1, boolean: true, array: [] };
  return schema.enum?.[0] ?? VALUES_BY_FORMAT[schema.format]?.[0] ?? valueByType[schema.type];
}

function listBoundaryValues(schema) {
  if (schema.type === 'number' || schema.type === 'integer') {
    const { minimum = -Number.MAX_VALUE, maximum = Number.MAX_VALUE } = schema;
    return [minimum - 1, minimum, 0, 1e-7, maximum, maximum + 1];
  }
  if (schema.type !== 'string' || schema.enum) {
    return ['unknown'];
  }
  const { maxLength = 4000 } = schema;
  return (
    VALUES_BY_FORMAT[schema.format] ?? [
      '',
      'a\0b',
      'constructor',
      `%_\\'"\ud800`,
      'x'.repeat(maxLength),
      'x'.repeat(maxLength + 1),
      // A field that accepts blank text declares no format or length, and may be a date.
      ...(schema.maxLength ? [] : ['2027-02-30', '0000-01-01']),
    ]
  );
}

function listChildVariants(schema, validValue, path) {
  if (schema.items) {
    const [firstItem = createSampleValue(schema.items), ...otherItems] = validValue ?? [];
    const { maxItems = 2 } = schema;
    return [
      ...[0, maxItems, maxItems + 1].map((length) => ({
        path,
        value: Array.from({ length }, () => firstItem),
      })),
      ...listVariants(schema.items, firstItem, `${path}.0`).map((variant) => ({
        ...variant,
        value: [variant.value, ...otherItems],
      })),
    ];
  }
  const parent = validValue ?? createSampleValue(schema);
  return Object.entries(schema.properties ?? {}).flatMap(([key, propertySchema]) =>
    listVariants(propertySchema, parent[key], `${path}.${key}`).map((variant) => ({
      ...variant,
      value: { ...parent, [key]: variant.value },
    })),
  );
}

/** Returns copies of `validValue`, each with the value at one path replaced. */
function listVariants(schema, validValue, path) {
  const alternatives = listAlternatives(schema);
  const values = new Set([
    undefined,
    null,
    [1, 2],
    ...alternatives.flatMap(listBoundaryValues),
    ...(path === 'query.cursor' ? MALFORMED_CURSORS : []),
  ]);
  return [
    ...[...values].map((value) => ({ path, value, replacement: value })),
    ...alternatives.flatMap((alternative) => listChildVariants(alternative, validValue, path)),
  ];
}

/**
 * Returns variants of `request` with an invalid or boundary value for each property of `operation`.
 * An accepted variant changes the shared fixture, so `FUZZ_SEED` determines their order.
 */
export function listFuzzRequests({ parameters, requestBody }, request) {
  const queryProperties = Object.fromEntries(
    parameters
      .filter((parameter) => parameter.in === 'query')
      .map(({ name, schema }) => [name, schema]),
  );
  const bodySchema = requestBody?.content['application/json']?.schema;
  return [
    ...Object.keys(request.params ?? {}).map((name) => ({
      path: `params.${name}`,
      value: { ...request.params, [name]: UNKNOWN_ID },
    })),
    ...listChildVariants({ properties: queryProperties }, request.query, 'query'),
    ...(bodySchema ? listVariants(bodySchema, request.body, 'body') : []),
  ]
    .map(({ path, value, replacement }, index) => ({
      ...request,
      [path.split('.')[0]]: value,
      label: `${path} = ${JSON.stringify(replacement)}`.slice(0, 160),
      sortKey: hash('sha256', `${SEED}:${index}`),
    }))
    .toSorted((first, second) => first.sortKey.localeCompare(second.sortKey));
}
