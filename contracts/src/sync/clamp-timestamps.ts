/** In every record, the timestamps are exactly the numeric properties whose names end in `At`. */
function isFutureTimestamp(key: string, value: unknown, maxTime: number): boolean {
  return typeof value === 'number' && value > maxTime && key.endsWith('At');
}

export function hasFutureTimestamp(value: unknown, maxTime: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  for (const key in value) {
    const property = (value as Record<string, unknown>)[key];
    if (isFutureTimestamp(key, property, maxTime) || hasFutureTimestamp(property, maxTime))
      return true;
  }
  return false;
}

/** Lowers each timestamp to `maxTime`, at any depth. Returns `value` itself when none exceeds it. */
export function clampTimestamps<Value>(value: Value, maxTime: number): Value {
  if (!hasFutureTimestamp(value, maxTime)) return value;
  return JSON.parse(JSON.stringify(value), (key, property: unknown) =>
    isFutureTimestamp(key, property, maxTime) ? maxTime : property,
  ) as Value;
}
