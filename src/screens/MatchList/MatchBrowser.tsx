import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useOpenMatch } from '../../components/history/useOpenMatch';
import { makeStyles, Row, Screen, Stack, useLayout } from '../../design-system';
import type { MatchDigest } from '../../domain/digest';
import type { Match } from '../../domain/match';
import type { MatchFilter } from '../../engine/history/filter';
import { hidesSavedMatch, listMatches } from '../../engine/history/listing';
import { Matches } from './Matches';
import { SummaryPane } from './SummaryPane';

type Props = { history: MatchDigest[]; header: ReactNode };

/** The filter gives way to a match that has just been saved, which would otherwise seem lost. */
function useFilter(history: MatchDigest[]) {
  const [filter, setFilter] = useState<MatchFilter>({});
  const [seen, setSeen] = useState(history);
  if (seen !== history) {
    setSeen(history);
    if (hidesSavedMatch(filter, seen, history)) {
      setFilter({});
    }
  }
  return [filter, setFilter] as const;
}

/** The list, and on a tablet the chosen result beside it. */
export function MatchBrowser({ history, header }: Props) {
  const styles = useStyles();
  const openMatch = useOpenMatch();
  const { isTablet, isWide } = useLayout();
  const hasPane = isTablet && isWide;
  const [filter, setFilter] = useFilter(history);
  const [chosenId, setChosenId] = useState<string>();
  const listing = useMemo(
    () => listMatches(history, filter),
    [history, filter],
  );
  const { results } = listing;
  const shown = hasPane
    ? (results.find(({ id }) => id === chosenId) ?? results[0])
    : undefined;

  const choose = useCallback(
    (match: Match) =>
      match.status === 'finished' && hasPane
        ? setChosenId(match.id)
        : openMatch(match),
    [openMatch, hasPane],
  );

  return (
    <Screen aboveTabs scrolls={false}>
      <Row fill align="stretch">
        <Stack fill={!hasPane} style={hasPane && styles.sidebar}>
          {header}
          <Matches
            history={history}
            listing={listing}
            filter={filter}
            onFilter={setFilter}
            selectedId={shown?.id}
            onPress={choose}
          />
        </Stack>
        {hasPane && <SummaryPane matchId={shown?.id} />}
      </Row>
    </Screen>
  );
}

const useStyles = makeStyles(colors => ({
  sidebar: { width: 370, borderRightWidth: 1, borderColor: colors.hairline },
}));
