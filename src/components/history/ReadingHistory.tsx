import { t } from '@lingui/core/macro';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../design-system';

/** Fills a screen until the history has been read. */
export function ReadingHistory() {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      size="large"
      color={colors.action}
      aria-label={t`Loading matches`}
      style={styles.centre}
    />
  );
}

const styles = StyleSheet.create({ centre: { flex: 1 } });
