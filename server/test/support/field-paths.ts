export interface Field {
  path: string[];
  value: unknown;
}

function isContainer(value: unknown): value is object {
  return typeof value === 'object' && value !== null && !Buffer.isBuffer(value);
}

/** Every nested field of `container`, objects and arrays included. */
export function listFields(
  container: unknown,
  parentPath: string[] = [],
): Field[] {
  return Object.entries(isContainer(container) ? container : {}).flatMap(
    ([key, value]) => {
      const path = [...parentPath, key];
      return [{ path, value }, ...listFields(value, path)];
    },
  );
}

/** A copy of `container` with the field at `path` set to `value`. */
export function replaceField<Container extends object>(
  container: Container,
  [key = '', ...rest]: string[],
  value: unknown,
): Container {
  const newValue =
    rest.length === 0
      ? value
      : replaceField(Reflect.get(container, key) as object, rest, value);
  return Object.assign(Array.isArray(container) ? [] : {}, container, {
    [key]: newValue,
  });
}
