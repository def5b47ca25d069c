import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { formatDate } from '../../i18n/dates';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { makeStyles, useTheme } from '../themes/theme';
import { useIsCramped } from '../themes/useIsCramped';
import { useLayout } from '../themes/useLayout';
import { size, space } from '../tokens/measures';
import { typography } from '../tokens/typography';
import type { Entry } from './useEntry';

export type EntryProps = {
  label: string;
  entry: Entry;
  /** Controls at the foot of the slab. */
  steps?: ReactNode;
};

/** The date or time as typed, and the day that it is read as. */
export function EntrySlab({
  label,
  entry,
  steps,
  onCancel,
}: EntryProps & { onCancel: () => void }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { isLow } = useLayout();
  const isCramped = useIsCramped();
  return (
    <View style={[styles.slab, isLow && styles.slabBeside]}>
      <Row style={styles.heading}>
        <Text variant="button" color="onSlab" role="heading" numberOfLines={1}>
          {label}
        </Text>
        <IconButton
          icon="close"
          color="onSlab"
          label={t`Cancel`}
          onPress={onCancel}
        />
      </Row>
      <Row gap="md">
        <TextInput
          aria-label={label}
          value={entry.text}
          onChangeText={entry.type}
          onSubmitEditing={entry.submit}
          submitBehavior="submit"
          inputMode="decimal"
          selectTextOnFocus
          disableFullscreenUI
          maxFontSizeMultiplier={1}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          selectionColor={colors.action}
          cursorColor={colors.signal}
          style={[
            styles.input,
            isLow && styles.smallerInput,
            Boolean(entry.problem) && styles.wrong,
          ]}
        />
        <Button
          label={t`Done`}
          tone="onSlab"
          onPress={entry.submit}
          style={styles.done}
        />
      </Row>
      <View aria-live="polite" style={styles.reading}>
        {entry.problem ? (
          <Text variant="label" color="alarm" role="alert">
            {entry.problem}
          </Text>
        ) : null}
        {entry.isReadable && (
          <Text
            variant={isLow && !isCramped ? 'display' : 'label'}
            color="onSlabSecond"
            style={styles.inWords}
          >
            {formatDate(entry.date, 'fullDate')}
          </Text>
        )}
      </View>
      {!isCramped && steps}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  slab: {
    paddingHorizontal: space.lg,
    backgroundColor: colors.slab,
  },
  slabBeside: { flex: 1 },
  heading: { justifyContent: 'space-between', marginRight: -space.md },
  input: {
    ...typography.clock,
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    height: size.control + size.frame,
    padding: 0,
    borderBottomWidth: size.frame,
    borderColor: colors.onSlabSecond,
    color: colors.signal,
  },
  smallerInput: { fontSize: typography.display.fontSize },
  wrong: { borderColor: colors.alarm },
  reading: {
    flexGrow: 1,
    minHeight: typography.label.lineHeight,
    marginTop: space.sm,
    marginBottom: space.md,
  },
  inWords: { marginTop: 'auto' },
  done: { minWidth: 76 },
}));
