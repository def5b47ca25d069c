import { t } from '@lingui/core/macro';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ReadingHistory } from '../../components/history/ReadingHistory';
import { Header, LinkButton, Screen, space } from '../../design-system';
import { useHistory } from '../../store/history';
import type { StatsFilter } from './Filters';
import { StatsPage } from './StatsPage';

export function Stats() {
  const history = useHistory(useIsFocused());
  const [filter, setFilter] = useState<StatsFilter>({});
  const { teamId, ...narrowing } = filter;
  const clear = Object.values(narrowing).some(Boolean) && (
    <LinkButton
      icon="close"
      label={t`Clear filters`}
      onPress={() => setFilter({ teamId })}
      style={styles.clear}
    />
  );
  return (
    <Screen
      aboveTabs
      scrolls={false}
      header={<Header title={t`Stats`} actions={clear} />}
    >
      {history ? (
        <StatsPage history={history} filter={filter} onFilter={setFilter} />
      ) : (
        <ReadingHistory />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ clear: { paddingHorizontal: space.sm } });
