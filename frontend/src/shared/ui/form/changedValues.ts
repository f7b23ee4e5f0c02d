/**
 * Returns the fields of `saved` that differ from `opened`, so that saving keeps concurrent edits to
 * the others. A group in `fieldGroups` is returned whole when any of its fields differs.
 */
export function changedValues<Values extends object>(
  opened: NoInfer<Values>,
  saved: Values,
  fieldGroups: readonly (readonly string[])[] = []
): Partial<Values> {
  const changedNames = Object.entries(saved)
    .filter(([name, value]) => value !== opened[name as keyof Values])
    .flatMap(([name]) => fieldGroups.find((group) => group.includes(name)) ?? name);
  const changedEntries = Object.entries(saved).filter(([name]) => changedNames.includes(name));
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
