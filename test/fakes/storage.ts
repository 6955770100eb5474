import type { StorageService } from '@/services/storage';

const MEGABYTE = 1024 * 1024;
const MAX_READABLE_VALUE_BYTES = 2 * MEGABYTE;

/** In-memory storage with Android's limits and injectable faults. */
export class FakeStorage implements StorageService {
  capacityBytes = 2048 * MEGABYTE;
  latencyMs = 0;
  isFailingReads = false;
  isFailingWrites = false;
  /** Counts calls of `setValue` and `removeValues`. */
  writeCount = 0;
  readonly readKeys: string[] = [];
  private fault: { writeCount: number; mode: 'fail' | 'stop' } | null = null;
  private usedBytes = 0;

  constructor(readonly values = new Map<string, string>()) {
    values.forEach((value) => (this.usedBytes += Buffer.byteLength(value)));
  }

  /** Rejects the Nth write from now, and only that one. */
  failAtWrite(writeNumber: number): void {
    this.fault = { writeCount: this.writeCount + writeNumber, mode: 'fail' };
  }

  /** Simulates a kill: the Nth write from now and all later ones never settle or take effect. */
  stopAtWrite(writeNumber: number): void {
    this.fault = { writeCount: this.writeCount + writeNumber, mode: 'stop' };
  }

  /** Returns the storage that a relaunch finds: the same values, without faults. */
  clone(): FakeStorage {
    return new FakeStorage(new Map(this.values));
  }

  async getValues(keys: readonly string[]) {
    await this.beginRead();
    this.readKeys.push(...keys);
    return keys.map((key) => {
      const value = this.values.get(key) ?? null;
      if (value !== null && Buffer.byteLength(value) > MAX_READABLE_VALUE_BYTES) {
        throw new Error(`value of ${key} is too large for the cursor window`);
      }
      return value;
    });
  }

  async listKeys() {
    await this.beginRead();
    return [...this.values.keys()];
  }

  async setValue(key: string, value: string) {
    await this.beginWrite();
    const addedBytes = Buffer.byteLength(value) - Buffer.byteLength(this.values.get(key) ?? '');
    if (this.usedBytes + addedBytes > this.capacityBytes)
      throw new Error('database or disk is full');
    this.usedBytes += addedBytes;
    this.values.set(key, value);
  }

  async removeValues(keys: readonly string[]) {
    await this.beginWrite();
    for (const key of keys) {
      this.usedBytes -= Buffer.byteLength(this.values.get(key) ?? '');
      this.values.delete(key);
    }
  }

  private async waitForLatency() {
    if (this.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
  }

  private async beginRead() {
    await this.waitForLatency();
    if (this.isFailingReads) throw new Error('injected read failure');
  }

  private async beginWrite() {
    const writeCount = ++this.writeCount;
    const { fault } = this;
    await this.waitForLatency();
    if (fault?.mode === 'stop' && writeCount >= fault.writeCount) await new Promise(() => {});
    if (this.isFailingWrites || (fault?.mode === 'fail' && writeCount === fault.writeCount)) {
      throw new Error(`injected failure at write ${writeCount}`);
    }
  }
}
