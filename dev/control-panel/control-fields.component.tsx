import { type ReactElement, useSyncExternalStore } from 'react';
import type { ControlStore } from '../controls/control-store';

interface ControlFieldProps<Values> {
  store: ControlStore<Values>;
  name: keyof Values;
  label: string;
  /** The choices of a string value. */
  options?: readonly string[];
}

/** A checkbox, number input or select, by the type of the stored value. */
export function ControlField<Values>({
  store,
  name,
  label,
  options = [],
}: ControlFieldProps<Values>): ReactElement {
  const value = useSyncExternalStore(store.subscribe, store.getValues)[name];
  const setValue = (nextValue: unknown): void =>
    store.setValues({ [name]: nextValue } as Partial<Values>);
  return (
    <label>
      {label}
      {typeof value === 'boolean' && (
        <input
          type="checkbox"
          checked={value}
          onChange={(event) => setValue(event.target.checked)}
        />
      )}
      {typeof value === 'number' && (
        <input
          type="number"
          step="any"
          value={value}
          onChange={(event) => setValue(Number(event.target.value))}
        />
      )}
      {typeof value === 'string' && (
        <select value={value} onChange={(event) => setValue(event.target.value)}>
          {options.map((option) => (
            <option key={option}>{option}</option>
          ))}
        </select>
      )}
    </label>
  );
}
