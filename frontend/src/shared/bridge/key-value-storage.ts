export interface KeyValueStorage {
  getValue(options: { key: string }): Promise<string | null>;
  setValue(options: { key: string; value: string }): Promise<void>;
  removeValue(options: { key: string }): Promise<void>;
  removeAllValues(): Promise<void>;
}
