import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { askToDiscard } from '../overlays/confirmation';
import { KeyboardScrim } from '../overlays/KeyboardScrim';
import { Outside } from '../overlays/Panel';
import { useOverlay } from '../overlays/useOverlay';
import { inkFrame, makeStyles } from '../themes/theme';
import { useLayout } from '../themes/useLayout';
import { radius, size, space } from '../tokens/measures';
import { EntrySlab, type EntryProps } from './EntrySlab';

type Props = EntryProps & { children: ReactNode };

/** A slab to type on, with a grid to tap under it or, on a low screen, beside it. */
export function PickerDialog({ label, entry, steps, children }: Props) {
  const styles = useStyles();
  const { isLow } = useLayout();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const insets = {
    paddingTop: top,
    paddingLeft: left + space.sm,
    paddingRight: right + space.sm,
    paddingBottom: bottom,
  };
  const cancel = async () => {
    if (!entry.isTyped || (await askToDiscard())) {
      entry.close();
    }
  };
  const isCovered = useOverlay(cancel);
  return (
    <KeyboardScrim isCovered={isCovered}>
      <View style={[styles.stage, insets]}>
        <Outside onPress={cancel} />
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={cancel}
          style={[styles.dialog, isLow && styles.sideBySide]}
        >
          <EntrySlab
            label={label}
            entry={entry}
            steps={steps}
            onCancel={cancel}
          />
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={[styles.grid, isLow && styles.gridBeside]}
          >
            {children}
          </ScrollView>
        </View>
      </View>
    </KeyboardScrim>
  );
}

const useStyles = makeStyles(colors => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    ...inkFrame(colors),
    flexShrink: 1,
    width: '100%',
    maxWidth: 356,
    borderRadius: radius.sheet,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
  sideBySide: { flexDirection: 'row', maxWidth: 640 },
  scroller: { flexGrow: 0 },
  grid: { padding: space.sm },
  gridBeside: { width: 7 * size.touch + 2 * space.sm },
}));
