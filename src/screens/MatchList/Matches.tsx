import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useMemo, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { SeasonFilters } from '../../components/history/SeasonFilters';
import {
  Button,
  EmptyState,
  Row,
  Section,
  space,
  Stack,
} from '../../design-system';
import type { MatchDigest } from '../../domain/digest';
import type { Match } from '../../domain/match';
import type { MatchFilter } from '../../engine/stats/filter';
import { groupTitle, listMatches } from '../../engine/stats/listing';
import { LiveCard } from './LiveCard';
import { MatchRow } from './MatchRow';

export const Matches = memo(({ history }: { history: MatchDigest[] }) => {
  const navigation = useNavigation();
  const [filter, setFilter] = useState<MatchFilter>({});
  const { live, groups } = useMemo(
    () => listMatches(history, filter),
    [history, filter],
  );
  const namesTeam = history.some(
    ({ match }) => match.teamId !== history[0]?.match.teamId,
  );
  const open = useCallback(
    ({ id, status }: Match) =>
      status === 'setup'
        ? navigation.navigate('MatchSetup', { draftId: id })
        : navigation.navigate('Match', { matchId: id }),
    [navigation],
  );
  return (
    <SectionList
      sections={groups}
      stickySectionHeadersEnabled={false}
      initialNumToRender={18}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Stack gap="md">
          <Row gap="sm" wrap>
            <SeasonFilters
              history={history}
              filter={filter}
              onChange={setFilter}
            />
          </Row>
          {live.map((match, index) => (
            <LiveCard
              key={match.id}
              match={match}
              isFirst={index === 0}
              onPress={open}
            />
          ))}
        </Stack>
      }
      ListEmptyComponent={
        live.length < history.length ? (
          <EmptyState
            title="No matches for these filters"
            message="Try another season or competition."
          >
            <Button label="Clear filters" onPress={() => setFilter({})} />
          </EmptyState>
        ) : undefined
      }
      renderSectionHeader={({ section }) => (
        <Section title={groupTitle(section)} style={styles.month} />
      )}
      renderItem={({ item, index, section }) => (
        <MatchRow
          match={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          isSelected={false}
          namesTeam={namesTeam}
          onPress={open}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.lg, paddingTop: space.sm },
  month: { paddingTop: space.lg, paddingBottom: space.sm },
});
