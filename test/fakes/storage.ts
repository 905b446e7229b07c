/**
 * `reject` leaves storage unchanged. `reject_after_write` applies the write and rejects anyway.
 * `crash` stands for a killed process: that write and every later call reject until `restart`.
 */
export const WRITE_FAULTS = ['reject', 'reject_after_write', 'crash'];

export class StorageError extends Error {}

/** An in-memory `KeyValueStorage` with fault injection. */
export class FakeStorage {
  entries = new Map();
  /** Every applied write, in order. A removal has a null `value`. */
  writes = [];
  /** `getItem` rejects for these keys. */
  unreadableKeys = new Set();
  writeDelayMs = 0;
  pendingWriteCount = 0;
  hasCrashed = false;

  /** The fault, if any, of each coming write. */
  private faultQueue = [];

  /** Lets `successCount` writes succeed, and fails the next one with `fault`. */
  injectWriteFault(fault, successCount = 0) {
    this.faultQueue = [...Array(successCount), fault];
  }

  /** Edits the value of `key` without logging a write, and returns the result. */
  replaceText(key, pattern, replacement) {
    const value = this.entries.get(key).replace(pattern, replacement);
    this.entries.set(key, value);
    return value;
  }

  crash() {
    this.hasCrashed = true;
  }

  restart() {
    this.hasCrashed = false;
    this.faultQueue = [];
  }

  async getAllKeys() {
    this.assertRunning();
    return [...this.entries.keys()];
  }

  async getItem(key) {
    this.assertRunning();
    if (this.unreadableKeys.has(key)) throw new StorageError(`Failed to read ${key}`);
    return this.entries.get(key) ?? null;
  }

  setItem(key, value) {
    return this.writeEntry(key, value);
  }

  removeItem(key) {
    return this.writeEntry(key, null);
  }

  private async writeEntry(key, value) {
    const fault = this.faultQueue.shift();
    if (this.writeDelayMs > 0) await this.delayWrite();
    if (fault === 'crash') this.crash();
    this.assertRunning();

    if (fault !== 'reject') {
      if (value === null) this.entries.delete(key);
      else this.entries.set(key, value);
      this.writes.push({ key, value });
    }
    if (fault) throw new StorageError(`Failed to write ${key}`);
  }

  private async delayWrite() {
    this.pendingWriteCount += 1;
    await new Promise((resolve) => setTimeout(resolve, this.writeDelayMs));
    this.pendingWriteCount -= 1;
  }

  private assertRunning() {
    if (this.hasCrashed) throw new StorageError('The process has crashed');
  }
}
