/** Returns the names of the records in `ids`, separated by commas. */
export function joinNames(
  records: readonly { id: string; name: string }[],
  ids: readonly string[],
): string {
  return records
    .filter(({ id }) => ids.includes(id))
    .map(({ name }) => name)
    .join(', ');
}
