import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { NoAnswerError } from './errors';

/** The part of AsyncStorage that the repository uses. `setMany` is atomic. */
export type Device = Pick<
  AsyncStorage,
  'getItem' | 'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'
>;

export const TIME_LIMIT_MS = 4000;

/** Rejects with a NoAnswerError once the time limit has passed. */
export const inTime = <Answer>(call: Promise<Answer>) =>
  new Promise<Answer>((resolve, reject) => {
    const timer = setTimeout(() => reject(new NoAnswerError()), TIME_LIMIT_MS);
    call.then(resolve, reject).then(() => clearTimeout(timer));
  });
