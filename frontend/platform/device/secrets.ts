import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from '@/lib/ports/storage';

// Never restored to another device. No requireAuthentication: a new fingerprint would destroy the keys.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
  get: (name) => SecureStore.getItemAsync(name, options),
  set: (name, value) => SecureStore.setItemAsync(name, value, options),
  remove: (name) => SecureStore.deleteItemAsync(name, options),
};
