import { create } from 'zustand';

export type Progress = { title: string; step: string; share: number };

export const useProgress = create<{ progress?: Progress }>(() => ({}));

const REDRAW_MS = 200;
let drawnAt = 0;

/** Awaited between pieces of long work. Every so often it waits for a frame to be drawn. */
export async function showProgress(progress: Progress) {
  const isNewStep = useProgress.getState().progress?.step !== progress.step;
  if (isNewStep || performance.now() - drawnAt > REDRAW_MS) {
    useProgress.setState({ progress });
    await new Promise(resolve => setTimeout(resolve, 8));
    drawnAt = performance.now();
  }
}

export const hideProgress = () => useProgress.setState({}, true);
