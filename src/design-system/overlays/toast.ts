import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export type Toast = { id: number; message: string; isError: boolean };

export const useToast = create<{ toast?: Toast; offset: number }>(() => ({
  offset: 0,
}));

let shown = 0;

function show(message: string, isError: boolean) {
  shown += 1;
  useToast.setState({ toast: { id: shown, message, isError } });
  AccessibilityInfo.announceForAccessibility(message);
}

export const showToast = (message: string) => show(message, false);
export const showError = (message: string) => show(message, true);

/** Moves toasts down, clear of something that must stay in view. */
export function useToastOffset(offset: number) {
  useEffect(() => {
    useToast.setState({ offset });
    return () => useToast.setState({ offset: 0 });
  }, [offset]);
}
