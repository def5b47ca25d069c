import { create } from 'zustand';
import type { Choice } from '../../engine/files/plan';
import type { Preview } from '../../engine/files/preview';

export type OpenPreview = {
  preview: Preview;
  answer: (choice?: Choice) => void;
};

export const useOpenPreview = create<{ open?: OpenPreview }>(() => ({}));

/** Shows what a file would change. Undefined if the coach closes it. */
export const askHowToImport = (preview: Preview) =>
  new Promise<Choice | undefined>(resolve => {
    function answer(choice?: Choice) {
      useOpenPreview.setState({ open: undefined });
      resolve(choice);
    }
    useOpenPreview.setState({ open: { preview, answer } });
  });
