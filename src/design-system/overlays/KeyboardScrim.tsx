import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scrim } from './Panel';

type Props = { isCovered: boolean; children: ReactNode };

/** Dims the app, and keeps its content above the keyboard. The content pads for the home bar itself. */
export function KeyboardScrim({ isCovered, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        collapsable={false}
        aria-hidden={isCovered}
        style={scrim}
      >
        {children}
      </KeyboardAvoidingView>
    </Portal>
  );
}
