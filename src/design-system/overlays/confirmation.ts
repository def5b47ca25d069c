import { t } from '@lingui/core/macro';
import { create } from 'zustand';

export type Question = {
  title: string;
  message?: string;
  /** The button that goes ahead. */
  confirm: string;
  /** Going ahead loses something. */
  destructive?: boolean;
  /** A second way ahead. */
  alternative?: string;
  /** The second way loses something. */
  destructiveAlternative?: boolean;
  /** A third way ahead. */
  third?: string;
  /** Other things to do, side by side. Each cancels the question. */
  instead?: { label: string; onPress: () => void }[];
  /** One of those is the likelier choice. */
  prefersInstead?: boolean;
  /** Null for a notice that can only be acknowledged. */
  cancel?: string | null;
};

/** Undefined when the question is cancelled. */
export type Answer = 'confirm' | 'alternative' | 'third' | undefined;

export type OpenQuestion = Question & { answer: (answer?: Answer) => void };

export const useOpenQuestion = create<{ question?: OpenQuestion }>(() => ({}));

export function ask(question: Question) {
  useOpenQuestion.getState().question?.answer();
  return new Promise<Answer>(resolve => {
    const answer = (given?: Answer) => {
      if (useOpenQuestion.getState().question?.answer === answer) {
        useOpenQuestion.setState({ question: undefined });
      }
      resolve(given);
    };
    useOpenQuestion.setState({ question: { ...question, answer } });
  });
}

export const askToDiscard = () =>
  ask({
    title: t`Discard changes?`,
    message: t`What you have entered here has not been saved.`,
    confirm: t`Discard`,
    cancel: t`Keep editing`,
    destructive: true,
  });

/** A notice that can only be acknowledged. */
export const tell = (notice: Pick<Question, 'title' | 'message'>) =>
  ask({ ...notice, confirm: t`OK`, cancel: null });
