/** Compares JSON values whose objects have the same key order, such as two outputs of one schema. */
export function isEqualJson(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/**
 * Returns the fields of `values` that differ from `initialValues`. An edit form sends only these, so
 * that it does not overwrite a concurrent change of another field.
 */
export function getChangedFields<Values extends object>(
  initialValues: NoInfer<Partial<Values>> | undefined,
  values: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const name in values) {
    if (!isEqualJson(initialValues?.[name], values[name])) changes[name] = values[name];
  }
  return changes;
}
