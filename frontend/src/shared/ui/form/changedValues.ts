/** Saving only these keeps what another device changed while the form was open. */
export function changedValues<Values extends object>(
  opened: NoInfer<Values>,
  saved: Values
): Partial<Values> {
  const changed = Object.entries(saved).filter(
    ([name, value]) => value !== opened[name as keyof Values]
  );
  return Object.fromEntries(changed) as Partial<Values>;
}
