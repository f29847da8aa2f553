function readProperty(value: unknown, key: string): unknown {
  return typeof value === 'object' && value !== null ? Reflect.get(value, key) : undefined;
}

/** Reads each path of `pathByField` as a dotted path into `body`, or else as a key of `query`. */
export function readCallbackFields(
  { body, query }: { body: unknown; query: unknown },
  pathByField: Record<string, string>,
): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(pathByField).map(([fieldName, path]) => [
      fieldName,
      path.split('.').reduce(readProperty, body) ?? readProperty(query, path),
    ]),
  );
}
