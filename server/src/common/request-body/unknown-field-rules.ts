function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Returns the dotted paths of the fields of `input` that a schema omitted from `output`. */
export function listUnknownFields(input: unknown, output: unknown): string[] {
  if (!isObject(input) || !isObject(output)) {
    return [];
  }
  return Object.keys(input).flatMap((key) =>
    Object.hasOwn(output, key)
      ? listUnknownFields(input[key], output[key]).map((path) => `${key}.${path}`)
      : [key],
  );
}
