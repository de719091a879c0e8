import type { KeyValueStorage } from '@endleaf/frontend/src/shared/bridge/key-value-storage';

export function createLocalKeyValueStorage(storage: Storage, prefix: string): KeyValueStorage {
  return {
    getValue: async ({ key }) => storage.getItem(prefix + key),
    setValue: async ({ key, value }) => storage.setItem(prefix + key, value),
    removeValue: async ({ key }) => storage.removeItem(prefix + key),
    async removeAllValues() {
      for (const key of Object.keys(storage)) if (key.startsWith(prefix)) storage.removeItem(key);
    },
  };
}
