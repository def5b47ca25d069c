import { t } from '@lingui/core/macro';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button, EmptyState, useTheme } from '../../design-system';
import { forgetHistory, useHasHistoryFailed } from '../../store/history';

/** Fills a screen until the history has been read, and says so if it cannot be. */
export function ReadingHistory() {
  const { colors } = useTheme();
  if (useHasHistoryFailed()) {
    return (
      <EmptyState
        title={t`Your matches could not be read`}
        message={t`This device’s storage did not answer. Your teams and matches have been left untouched.`}
      >
        <Button
          label={t`Try again`}
          tone="primary"
          icon="reopen"
          onPress={forgetHistory}
        />
      </EmptyState>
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
