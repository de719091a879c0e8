import type AsyncStorage from '@react-native-async-storage/async-storage';
import type * as Keychain from 'react-native-keychain';
import type { KeyValueStorage } from '../../shared/bridge/key-value-storage';

const SERVICE_PREFIX = 'app.endleaf.';

export function createKeychainStorage(keychain: typeof Keychain): KeyValueStorage {
  async function removeService(service: string): Promise<void> {
    await keychain.resetGenericPassword({ service });
  }

  // Values are stored as JSON, because Android rejects an empty password.
  return {
    async getValue({ key }) {
      const credentials = await keychain.getGenericPassword({ service: SERVICE_PREFIX + key });
      return credentials ? (JSON.parse(credentials.password) as string) : null;
    },
    async setValue({ key, value }) {
      const result = await keychain.setGenericPassword('endleaf', JSON.stringify(value), {
        service: SERVICE_PREFIX + key,
        // Sync continues behind a locked screen while the user listens.
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) throw new Error(`Keystore write failed: key=${key}`);
    },
    removeValue: ({ key }) => removeService(SERVICE_PREFIX + key),
    async removeAllValues() {
      const services = await keychain.getAllGenericPasswordServices();
      await Promise.all(
        services.filter((service) => service.startsWith(SERVICE_PREFIX)).map(removeService),
      );
    },
  };
}

export function createAsyncSettingsStorage(storage: typeof AsyncStorage): KeyValueStorage {
  return {
    getValue: ({ key }) => storage.getItem(key),
    setValue: ({ key, value }) => storage.setItem(key, value),
    removeValue: ({ key }) => storage.removeItem(key),
    // `clear` rejects on iOS when nothing has been stored.
    async removeAllValues() {
      await Promise.all((await storage.getAllKeys()).map((key) => storage.removeItem(key)));
    },
  };
}
