/**
 * Returns the defined values of `fields` that differ from those of `record`, which may be absent.
 * An edit sends only these, so another member's edit to a different field survives.
 */
export function getChangedFields(record, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) =>
        value !== undefined &&
        JSON.stringify(value) !== JSON.stringify(record?.[name]),
    ),
  );
}
