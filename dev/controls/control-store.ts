/** State that the control panel and tests set, and that a fake reads. It survives a reload. */
export interface ControlStore<Values> {
  getValues(): Values;
  setValues(changes: Partial<Values>): void;
  /** Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

/** Stores the values in `localStorage`, whose events reach the app's iframe from the panel. */
export function createControlStore<Values extends object>(
  name: string,
  defaults: Values,
): ControlStore<Values> {
  const key = `controls/${name}`;
  const listeners = new Set<() => void>();
  const readValues = (): Values => ({
    ...defaults,
    ...(JSON.parse(localStorage.getItem(key) ?? '{}') as Partial<Values>),
  });
  let values = readValues();

  function reloadValues(): void {
    values = readValues();
    listeners.forEach((listener) => listener());
  }

  window.addEventListener('storage', (event) => event.key === key && reloadValues());

  return {
    getValues: () => values,
    setValues(changes) {
      localStorage.setItem(key, JSON.stringify({ ...values, ...changes }));
      reloadValues();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
