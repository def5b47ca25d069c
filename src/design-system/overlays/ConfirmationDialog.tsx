import { t } from '@lingui/core/macro';
import { ScrollView } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { Button } from '../components/Button';
import { LinkButton } from '../components/LinkButton';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { inkFrame, makeStyles } from '../themes/theme';
import { useLayout } from '../themes/useLayout';
import { radius, space } from '../tokens/measures';
import type { OpenQuestion } from './confirmation';
import { useOverlay } from './useOverlay';

export function ConfirmationDialog({
  title,
  message,
  confirm,
  destructive,
  alternative,
  cancel = t`Cancel`,
  answer,
}: OpenQuestion) {
  const styles = useStyles();
  const { isLandscape, isTablet } = useLayout();
  const isLow = isLandscape && !isTablet;
  const dismiss = () => answer();
  useOverlay(dismiss);
  return (
    <Portal>
      {/* Not dismissable by its backdrop, where a double tap's second half would land. */}
      <Dialog
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={dismiss}
        style={[styles.dialog, isLow && styles.wide]}
      >
        <Stack
          role="alertdialog"
          aria-modal
          aria-label={title}
          gap="lg"
          style={styles.content}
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
              tone={destructive ? 'danger' : 'primary'}
              onPress={() => answer('confirm')}
            />
            {alternative ? (
              <Button
                label={alternative}
                onPress={() => answer('alternative')}
              />
            ) : null}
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
    width: '88%',
    maxWidth: 400,
    maxHeight: '96%',
    alignSelf: 'center',
    marginVertical: 0,
    borderRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  wide: { maxWidth: 560 },
  content: { flexShrink: 1, marginTop: 0, padding: space.lg + space.xs },
  scroller: { flexGrow: 0 },
  words: { gap: space.sm },
  buttonRow: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  cancel: { marginVertical: -space.xs, paddingHorizontal: space.sm },
}));
