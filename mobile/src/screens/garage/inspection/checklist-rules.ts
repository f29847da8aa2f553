/** Applies to `editedNames` the additions and removals that turned `baseNames` into `serverNames`. */
export function mergeItemNames(
  baseNames: string[],
  editedNames: string[],
  serverNames: string[],
): string[] {
  const keptNames = editedNames.filter(
    (name) => serverNames.includes(name) || !baseNames.includes(name),
  );
  const keptKeys = keptNames.map((name) => name.toLowerCase());
  const addedNames = serverNames.filter(
    (name) => !baseNames.includes(name) && !keptKeys.includes(name.toLowerCase()),
  );
  return [...keptNames, ...addedNames];
}
