import { t } from '@lingui/core/macro';
import takeWhile from 'lodash/takeWhile';
import { memo, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { TeamFilter } from '../../components/history/TeamFilter';
import { TextFilter } from '../../components/history/TextFilter';
import { useFirstInView } from '../../components/useFirstInView';
import { useRewind } from '../../components/useRewind';
import {
  Button,
  EmptyState,
  Row,
  size,
  space,
  Stack,
  useClearHeight,
} from '../../design-system';
import type { MatchDigest } from '../../domain/digest';
import type { Match } from '../../domain/match';
import type { MatchFilter } from '../../engine/history/filter';
import type { MatchListing } from '../../engine/history/listing';
import { ExportReminder } from './ExportReminder';
import { HEADING_HEIGHT, ListedMatch, type Listed } from './ListedMatch';
import { LIVE_CARD_HEIGHT, LiveCard } from './LiveCard';

/** The title, the filters and the tab bar take at least this. */
const BARS_HEIGHT = 185;

/** How many of the first rows fill this height. */
function countWithin(rows: Listed[], height: number) {
  let top = 0;
  return takeWhile(rows, ({ opens }) => {
    const isInView = top < height;
    top += size.row + (opens ? HEADING_HEIGHT : 0);
    return isInView;
  }).length;
}

type Props = {
  history: MatchDigest[];
  listing: MatchListing;
  filter: MatchFilter;
  onFilter: (filter: MatchFilter) => void;
  selectedId?: string;
  onPress: (match: Match) => void;
};

export const Matches = memo((props: Props) => {
  const { history, filter, onFilter, selectedId, onPress } = props;
  const { live, groups, teamIds } = props.listing;
  const rows = useMemo(
    () =>
      groups.flatMap(group =>
        group.data.map((match, index): Listed => ({
          match,
          opens: index === 0 ? group : undefined,
          isLast: index === group.data.length - 1,
        })),
      ),
    [groups],
  );
  const height = useClearHeight();
  const inView = countWithin(
    rows,
    height - BARS_HEIGHT - live.length * LIVE_CARD_HEIGHT,
  );
  const list = useRewind<Listed>(filter);
  const filtering = { history, filter, onChange: onFilter };
  const namesTeam = teamIds.length > 1 && !filter.teamId;
  return (
    <>
      <Row gap="sm" wrap style={styles.filters}>
        {(namesTeam || filter.teamId) && (
          <TeamFilter
            teamIds={teamIds}
            value={filter.teamId}
            onChange={teamId => onFilter({ ...filter, teamId })}
          />
        )}
        <TextFilter by="season" {...filtering} />
        <TextFilter by="competition" {...filtering} />
      </Row>
      <FlatList
        {...useFirstInView(rows, inView, ({ match }) => match.id)}
        ref={list}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Stack gap="md">
            {live.map((match, index) => (
              <LiveCard
                key={match.id}
                match={match}
                isFirst={index === 0}
                onPress={onPress}
              />
            ))}
            <ExportReminder history={history} />
          </Stack>
        }
        ListEmptyComponent={
          live.length < history.length ? (
            <EmptyState
              title={t`No matches for these filters`}
              message={t`Try another season or competition.`}
            >
              <Button label={t`Clear filters`} onPress={() => onFilter({})} />
            </EmptyState>
          ) : undefined
        }
        renderItem={({ item }) => (
          <ListedMatch
            {...item}
            isSelected={item.match.id === selectedId}
            namesTeam={namesTeam}
            onPress={onPress}
          />
        )}
      />
    </>
  );
});

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  content: { flexGrow: 1, padding: space.lg, paddingTop: space.xs },
});
