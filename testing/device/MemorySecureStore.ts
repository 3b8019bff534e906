import type { SecureStore } from '@/services/sync/SyncHardware';

export class MemorySecureStore implements SecureStore {
  readonly values = new Map<string, string>();
  /** As on an iPhone that has not been unlocked since it was switched on. */
  locked = false;

  async read(key: string): Promise<string | null> {
    return this.unlocked().get(key) ?? null;
  }

  async write(key: string, value: string): Promise<void> {
    this.unlocked().set(key, value);
  }

  async remove(key: string): Promise<void> {
    this.unlocked().delete(key);
  }

  private unlocked(): Map<string, string> {
    if (this.locked) throw new Error('User interaction is not allowed');
    return this.values;
  }
}
