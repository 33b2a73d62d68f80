import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';
import { fileStorage } from './fileStorage.ts';
import type { KeyValueStorage, SecureStorage, StorageServices } from './StorageServices.ts';

/** Readable while the phone is locked, so that a background upload can finish its request. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secureStorage: SecureStorage = {
  readSecret: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  writeSecret: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  deleteSecret: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

function createKeyValueStorage(): KeyValueStorage {
  // MMKV's default strategy discards the whole file after a checksum error.
  const storage = createMMKV({ id: 'library', recoveryStrategy: 'recover-on-error' });
  return {
    listKeys: () => storage.getAllKeys(),
    readValue: (key) => storage.getString(key),
    writeValue: (key, value) => {
      storage.set(key, value);
    },
    deleteValue: (key) => {
      storage.remove(key);
    },
  };
}

export function createStorageServices(): StorageServices {
  return { keyValueStorage: createKeyValueStorage(), secureStorage, files: fileStorage };
}
