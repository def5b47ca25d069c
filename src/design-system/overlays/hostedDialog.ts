import { createContext, type ReactNode } from 'react';

/**
 * Shows a dialog at the root, or nothing. It stays open whatever becomes of the field
 * that opened it, which a turn of the device may move to another part of the page.
 */
export const ShowDialog = createContext<(dialog: ReactNode) => void>(() => {});
