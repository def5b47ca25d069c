import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { RomboMark } from '../sports/RomboMark';
import { useLayout } from '../themes/useLayout';
import { space } from '../tokens/measures';

type Props = {
  title: string;
  message: string;
  /** The buttons that lead on from here. */
  children?: ReactNode;
};

export function EmptyState({ title, message, children }: Props) {
  const { isLandscape, isTablet } = useLayout();
  return (
    <Stack gap="md" style={styles.centre}>
      {(isTablet || !isLandscape) && <RomboMark size={104} />}
      <Text
        variant="display"
        align="center"
        role="heading"
        style={styles.words}
      >
        {title}
      </Text>
      <Text color="textSecond" align="center" style={styles.words}>
        {message}
      </Text>
      <Stack gap="md" style={styles.buttons}>
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  words: { maxWidth: 320 },
  buttons: { width: 248, marginTop: space.xs },
});
