/** The entries of `fields` whose values differ from those of `original`. */
export function pickChangedFields<Fields extends object>(
  fields: Fields,
  original: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name in fields) {
    if (fields[name] !== original[name]) {
      changes[name] = fields[name];
    }
  }
  return changes;
}
