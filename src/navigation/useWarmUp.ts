import { useEffect } from 'react';
import { GuestModal } from '../components/guests';
import { loadHistory } from '../store/history';
import { screens } from './screens';

const AFTER_FIRST_SCREEN_MS = 300;
const BETWEEN_JOBS_MS = 30;

/** Reads the history and the other screens' code in the background, a piece at a time. */
export function useWarmUp() {
  useEffect(() => {
    const jobs: (() => Promise<unknown>)[] = [
      loadHistory,
      ...[GuestModal, ...Object.values(screens)].map(({ preload }) => preload),
    ];
    let timer = setTimeout(async function next() {
      await jobs.shift()?.();
      if (jobs.length > 0) {
        timer = setTimeout(next, BETWEEN_JOBS_MS);
      }
    }, AFTER_FIRST_SCREEN_MS);
    return () => {
      jobs.length = 0;
      clearTimeout(timer);
    };
  }, []);
}
