import { askToDiscard } from './confirmation';
import { KeyboardScrim } from './KeyboardScrim';
import { Panel, type PanelProps } from './Panel';
import { useOverlay } from './useOverlay';

type Props = PanelProps & {
  /** Closing then asks before typed text is lost. */
  isDirty?: boolean;
};

/** Looks like the sheet, and keeps its text fields above the keyboard. */
export function FormModal({ isDirty, onClose, ...panel }: Props) {
  const close = async () => {
    if (!isDirty || (await askToDiscard())) {
      onClose();
    }
  };
  const isCovered = useOverlay(close);
  return (
    <KeyboardScrim isCovered={isCovered}>
      <Panel {...panel} onClose={close} />
    </KeyboardScrim>
  );
}
