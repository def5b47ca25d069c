import sumBy from 'lodash/sumBy';
import { createRepository } from '../src/storage/repository';

const LARGEST_READABLE_VALUE = 2 * 1024 * 1024;
const MOST_KEYS_IN_A_BATCH = 500;

const sizeOf = values => sumBy([...values.values()], 'length');

/**
 * AsyncStorage in memory, with Android's limits. `beforeWrite` and `beforeRead`
 * get the keys of each call, and can throw to fail it or wait to delay it.
 * Listing is a read of no keys.
 */
export class MemoryDevice {
  values = new Map();
  beforeWrite = _keys => {};
  beforeRead = _keys => {};
  /** In characters. A write that would pass it fails whole. */
  capacity = Infinity;

  get used() {
    return sizeOf(this.values);
  }

  async getMany(keys) {
    await this.#admit(keys, this.beforeRead);
    if (
      keys.some(key => this.values.get(key)?.length > LARGEST_READABLE_VALUE)
    ) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  async getItem(key) {
    return (await this.getMany([key]))[key];
  }

  async setMany(entries) {
    await this.#admit(Object.keys(entries), this.beforeWrite);
    if (
      this.capacity < Infinity &&
      sizeOf(new Map([...this.values, ...Object.entries(entries)])) >
        this.capacity
    ) {
      throw new Error('database or disk is full');
    }
    Object.entries(entries).forEach(([key, text]) =>
      this.values.set(key, text),
    );
  }

  async removeMany(keys) {
    await this.#admit(keys, this.beforeWrite);
    keys.forEach(key => this.values.delete(key));
  }

  async getAllKeys() {
    await this.beforeRead([]);
    return [...this.values.keys()];
  }

  async #admit(keys, hook) {
    if (keys.length > MOST_KEYS_IN_A_BATCH) {
      throw new Error('too many SQL variables');
    }
    await hook(keys);
  }
}

/** A new repository on the same device is the app after a restart. */
export const memoryRepository = (device = new MemoryDevice()) =>
  createRepository(device);
