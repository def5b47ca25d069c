import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Tag } from '../design-system';
import { usePersistence } from '../store/persistence';

/** Stays over every screen from a failed write until one succeeds. */
export function UnsavedMark() {
  const hasUnsaved = usePersistence(state => state.hasUnsaved);
  const { top, right } = useSafeAreaInsets();
  return hasUnsaved ? (
    <View role="status" style={[styles.corner, { top, right }]}>
      <Tag label={t`Not saved`} fill="alarm" color="ink" />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', marginRight: 16, pointerEvents: 'none' },
});
