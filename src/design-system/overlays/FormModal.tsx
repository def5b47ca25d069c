import { KeyboardAvoidingView } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { askToDiscard } from './confirmation';
import { Panel, scrim, type PanelProps } from './Panel';
import { useOverlay } from './useOverlay';

type Props = PanelProps & {
  /** Closing then asks before typed text is lost. */
  isDirty?: boolean;
};

/** Looks like the sheet, and keeps its text fields above the keyboard. */
export function FormModal({ isDirty, onClose, ...panel }: Props) {
  const { bottom } = useSafeAreaInsets();
  const close = async () => {
    if (!isDirty || (await askToDiscard())) {
      onClose();
    }
  };
  const isCovered = useOverlay(close);
  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        collapsable={false}
        aria-hidden={isCovered}
        style={scrim}
      >
        <Panel {...panel} onClose={close} />
      </KeyboardAvoidingView>
    </Portal>
  );
}
