import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { TeamFilter } from '../../components/history/TeamFilter';
import { TextFilter } from '../../components/history/TextFilter';
import {
  Button,
  EmptyState,
  Row,
  Section,
  size,
  space,
  Stack,
  useLayout,
} from '../../design-system';
import type { MatchDigest } from '../../domain/digest';
import type { Match } from '../../domain/match';
import type { MatchFilter } from '../../engine/history/filter';
import type { MatchGroup, MatchListing } from '../../engine/history/listing';
import { groupTitle } from '../../presenters/matchFacts';
import { ExportReminder } from './ExportReminder';
import { LiveCard } from './LiveCard';
import { ListedMatch } from './ListedMatch';

const Heading = memo(({ group }: { group: MatchGroup }) => (
  <Section title={groupTitle(group)} style={styles.month} />
));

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
  const { height } = useLayout();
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
      <SectionList
        // A new filter starts a new list: from the top, and with one screenful to draw.
        key={JSON.stringify(filter)}
        sections={groups}
        stickySectionHeadersEnabled={false}
        initialNumToRender={Math.floor(height / size.row)}
        windowSize={5}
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
        renderSectionHeader={({ section }) => <Heading group={section} />}
        renderItem={({ item, index, section }) => (
          <ListedMatch
            match={item}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            isSelected={item.id === selectedId}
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
  month: { paddingTop: space.lg, paddingBottom: space.sm },
});
