import { beforeAll, describe, expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.js';
import { accessCases, arrangeRequest, operations, sendRequest } from './access-case.js';
import { listFuzzRequests } from './schema-variants.js';

const server = useTestServer();

/** A password is hashed and never stored, so it may contain any character. Only an empty one is invalid. */
const PASSWORD_FIELD_PATTERN = /password$/i;

const INVALID_VALUE_BY_TYPE = { string: 'invalid\0value', number: 1e30, boolean: 'maybe' };

/** Returns copies of `value`, each with one leaf replaced by an invalid value. */
function listInvalidVariants(value, path = []) {
  if (typeof value !== 'object') {
    return [{ fieldName: path.join('.'), value: INVALID_VALUE_BY_TYPE[typeof value] }];
  }
  return Object.entries(value ?? {})
    .filter(([, child]) => child !== undefined)
    .flatMap(([key, child]) =>
      listInvalidVariants(child, [...path, key]).map((variant) => ({
        ...variant,
        value: Object.assign(structuredClone(value), {
          [key]: PASSWORD_FIELD_PATTERN.test(key) ? '' : variant.value,
        }),
      })),
    );
}

function listInvalidRequests(operation, request) {
  const queryVariants = operation.parameters
    .filter((parameter) => parameter.in === 'query')
    .map(({ name }) => ({
      fieldName: name,
      query: { ...request.query, [name]: INVALID_VALUE_BY_TYPE.string },
    }));
  const otherVariants = ['params', 'body'].flatMap((part) =>
    listInvalidVariants(request[part] ?? {}).map(({ fieldName, value }) => ({
      fieldName,
      [part]: value,
    })),
  );
  const acceptsJson =
    operation.method !== 'get' && !operation.requestBody?.content['multipart/form-data'];
  const unknownFieldVariants = acceptsJson
    ? [{ fieldName: 'unknownField', body: { ...request.body, unknownField: 1 } }]
    : [];
  return [...queryVariants, ...otherVariants, ...unknownFieldVariants].map((variant) => ({
    ...request,
    ...variant,
  }));
}

function hasJsonOrUrlInput({ parameters, requestBody }) {
  return (
    requestBody?.content['application/json'] ||
    parameters.some((parameter) => parameter.in !== 'header')
  );
}

describe.each(
  operations.filter(
    (operation) => accessCases[operation.operationId] && hasJsonOrUrlInput(operation),
  ),
)('$operationId', (operation) => {
  let validRequest;

  beforeAll(async () => {
    validRequest = await arrangeRequest(server, operation);
  });

  it('answers 400 and names the field for each invalid value', async () => {
    expect.hasAssertions();
    for (const request of listInvalidRequests(operation, validRequest)) {
      const { status, body } = await sendRequest(request.caller, operation, request);

      expect({ status, fieldNames: Object.keys(body.fieldErrors ?? {}) }).toEqual({
        status: 400,
        fieldNames: expect.arrayContaining([request.fieldName]),
      });
    }
  });

  it('answers no invalid or boundary value with a server error', async () => {
    const failedLabels = [];
    for (const request of listFuzzRequests(operation, validRequest)) {
      const { serverError } = await sendRequest(request.caller, operation, request);
      if (serverError) {
        failedLabels.push(request.label);
      }
    }

    expect(failedLabels).toEqual([]);
  });
});
