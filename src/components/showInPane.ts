import { createContext } from 'react';
import type { ViewRef } from '../design-system';

/** Scrolls the pane around a view until that is near its top. */
export const ShowInPane = createContext<((view: ViewRef) => void) | undefined>(
  undefined,
);
