import type { AsyncStorage } from '@react-native-async-storage/async-storage';

/** The part of AsyncStorage that the repository uses. `setMany` is atomic. */
export type Device = Pick<
  AsyncStorage,
  'getItem' | 'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'
>;

/** Android's SQLite refuses much larger batches. */
export const KEYS_PER_CALL = 500;
