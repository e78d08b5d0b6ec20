/** Forms send only edited fields, so another member's edit to a different field survives. */
export function getChangedFields(initialFields, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(initialFields[name]),
    ),
  );
}
