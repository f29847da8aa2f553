/** Converts each `$name` in `sql` to a positional parameter, because pg supports only those. */
export function bindParameters(
  sql: string,
  parameters: Record<string, unknown>,
): [text: string, values: unknown[]] {
  const names: string[] = [];
  const text = sql.replace(/\$([a-z]\w*)/g, (_placeholder, name: string) => {
    if (!(name in parameters)) {
      throw new Error(`parameters has no key for the placeholder $${name}`);
    }
    if (!names.includes(name)) {
      names.push(name);
    }
    return `$${names.indexOf(name) + 1}`;
  });
  return [text, names.map((name) => parameters[name])];
}
