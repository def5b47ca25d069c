import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { Portal } from 'react-native-paper';
import { askToDiscard } from './confirmation';
import { Panel, panelStyles, type PanelProps } from './Panel';
import { useOverlay } from './useOverlay';

type Props = PanelProps & {
  /** Closing then asks before typed text is lost. */
  isDirty?: boolean;
};

/** Looks like the sheet, and keeps its text fields above the keyboard. */
export function FormModal({ isDirty, onClose, children, ...panel }: Props) {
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
        aria-hidden={isCovered}
        style={panelStyles.scrim}
      >
        <Panel {...panel} onClose={close}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={panelStyles.scroller}
            contentContainerStyle={panelStyles.content}
          >
            {children}
          </ScrollView>
        </Panel>
      </KeyboardAvoidingView>
    </Portal>
  );
}
