import { createContext, type ComponentRef } from 'react';
import type { View } from 'react-native';

/** Scrolls the pane around a view until that is near its top. */
export const ShowInPane = createContext<
  ((view: ComponentRef<typeof View>) => void) | undefined
>(undefined);
