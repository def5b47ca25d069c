import { t } from '@lingui/core/macro';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../design-system';
import { forgetHistory, useHasHistoryFailed } from '../../store/history';
import { CouldNotRead } from '../CouldNotRead';

/** Fills a screen until the history has been read, and says so if it cannot be. */
export function ReadingHistory() {
  const { colors } = useTheme();
  if (useHasHistoryFailed()) {
    return (
      <CouldNotRead
        title={t`Your matches could not be read`}
        onRetry={forgetHistory}
      />
    );
  }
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
