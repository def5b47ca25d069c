import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export type Toast = { id: number; message: string; isError: boolean };

type Toasts = {
  toast?: Toast;
  /** The action that raised it is over, with any screen or sheet that it leads to. */
  isSettled?: boolean;
  /** The route key of the screen in front. */
  screenKey?: string;
};

export const useToast = create<Toasts>(() => ({}));

let shown = 0;

function show(message: string, isError: boolean) {
  shown += 1;
  useToast.setState({
    toast: { id: shown, message, isError },
    isSettled: false,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export const showToast = (message: string) => show(message, false);
export const showError = (message: string) => show(message, true);

export const hideToast = () =>
  useToast.setState({ toast: undefined, isSettled: false });

/** The coach has moved on. Only a toast from the same action comes along. */
export function leaveToastBehind() {
  if (useToast.getState().isSettled) {
    hideToast();
  }
}

/** Toasts show on this screen from now on. */
export function showToastsOn(screenKey: string | undefined) {
  if (screenKey !== useToast.getState().screenKey) {
    leaveToastBehind();
    useToast.setState({ screenKey });
  }
}
