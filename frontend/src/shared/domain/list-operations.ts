export function groupValues<Value, Key>(
  values: Iterable<Value>,
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

/** Removes the values whose key equals that of an earlier value. */
export function removeDuplicates(
  values: readonly string[],
  getKey: (value: string) => string,
): string[] {
  const keys = values.map(getKey);
  return values.filter((_value, index) => keys.indexOf(keys[index] ?? '') === index);
}
