import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { LinkButton } from '../components/LinkButton';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { inkFrame, makeStyles } from '../themes/theme';
import { useLayout } from '../themes/useLayout';
import { radius, space } from '../tokens/measures';
import type { OpenQuestion } from './confirmation';
import { useOverlay } from './useOverlay';

const WIDTH = { upright: 400, low: 620 };

/** In points: on iOS Paper shares a style out between two views, where percentages and limits disagree. */
function useDialogSize() {
  const { width, height, isLow } = useLayout();
  const { top, left, right, bottom } = useSafeAreaInsets();
  return {
    width: Math.min(
      width - 2 * Math.max(left, right, space.xl),
      isLow ? WIDTH.low : WIDTH.upright,
    ),
    maxHeight: height - top - bottom - 2 * space.sm,
  };
}

export function ConfirmationDialog({
  title,
  message,
  confirm,
  destructive,
  alternative,
  destructiveAlternative,
  third,
  instead = [],
  prefersInstead,
  cancel = t`Cancel`,
  answer,
}: OpenQuestion) {
  const styles = useStyles();
  const { isLow } = useLayout();
  const { width, maxHeight } = useDialogSize();
  const usualTone = prefersInstead ? 'plain' : 'primary';
  const dismiss = () => answer();
  useOverlay(dismiss);
  // When Android destroys the activity, the screen that asked is gone.
  useEffect(() => () => answer(), [answer]);
  return (
    <Portal>
      {/* Not dismissable by its backdrop, where a double tap's second half would land. */}
      <Dialog
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={dismiss}
        style={[styles.dialog, { width }]}
      >
        <Stack
          role="alertdialog"
          aria-modal
          aria-label={title}
          gap="lg"
          style={[styles.content, { maxHeight }]}
        >
          <ScrollView
            tabIndex={0}
            style={styles.scroller}
            contentContainerStyle={styles.words}
          >
            <Text variant="title" role="heading">
              {title}
            </Text>
            {message ? <Text color="textSecond">{message}</Text> : null}
          </ScrollView>
          <Stack gap="md" style={isLow && styles.buttonRow}>
            <Button
              testID="confirm"
              label={confirm}
              tone={destructive ? 'danger' : usualTone}
              onPress={() => answer('confirm')}
            />
            {alternative ? (
              <Button
                label={alternative}
                tone={destructiveAlternative ? 'danger' : 'plain'}
                icon={destructiveAlternative ? 'warning' : undefined}
                onPress={() => answer('alternative')}
              />
            ) : null}
            {third ? (
              <Button label={third} onPress={() => answer('third')} />
            ) : null}
            {instead.length > 0 && (
              <Row gap="md">
                {instead.map(({ label, onPress }) => (
                  <Button
                    key={label}
                    label={label}
                    tone={prefersInstead ? 'primary' : 'quiet'}
                    style={styles.sharing}
                    onPress={() => {
                      dismiss();
                      onPress();
                    }}
                  />
                ))}
              </Row>
            )}
            {cancel ? (
              <LinkButton
                label={cancel}
                color="text"
                onPress={dismiss}
                style={styles.cancel}
              />
            ) : null}
          </Stack>
        </Stack>
      </Dialog>
    </Portal>
  );
}

const useStyles = makeStyles(colors => ({
  dialog: {
    ...inkFrame(colors),
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  content: { marginTop: 0, padding: space.lg + space.xs },
  scroller: { flexGrow: 0 },
  words: { gap: space.sm },
  buttonRow: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  sharing: { flexGrow: 1, flexShrink: 1 },
  cancel: { marginVertical: -space.xs, paddingHorizontal: space.sm },
}));
