import type { SecureStore } from '../sync/SyncHardware';

/** A browser has no keychain. Its storage is private to the app's origin. */
export const secureStore: SecureStore = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
