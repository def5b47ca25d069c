import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, Stack } from '../design-system';

type Props = { beside: boolean; first: ReactNode; second: ReactNode };

/** Two runs of sections: side by side where there is room, or else one after the other. */
export function Columns({ beside, first, second }: Props) {
  return (
    <View style={beside ? styles.beside : styles.stacked}>
      <Stack gap="lg" fill={beside}>
        {first}
      </Stack>
      <Stack gap="lg" fill={beside}>
        {second}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', gap: space.xl },
  stacked: { gap: space.lg },
});
