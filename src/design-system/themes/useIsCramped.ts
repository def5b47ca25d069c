import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useLayout } from './useLayout';

// Only iOS tells of a move beforehand.
const MOVES = [
  ['keyboardWillShow', true],
  ['keyboardDidShow', true],
  ['keyboardWillHide', false],
  ['keyboardDidHide', false],
] as const;

/** Whether the keyboard is up on a phone on its side, which leaves room for little more than one field. */
export function useIsCramped() {
  const [isKeyboardUp, setKeyboardUp] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const listeners = MOVES.map(([move, isUp]) =>
      Keyboard.addListener(move, () => setKeyboardUp(isUp)),
    );
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return useLayout().isLow && isKeyboardUp;
}
