import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children just after the screen around them has appeared. */
export const AfterFirstPaint = ({ children }: { children: ReactNode }) =>
  useDeferredValue(true, false) && children;
