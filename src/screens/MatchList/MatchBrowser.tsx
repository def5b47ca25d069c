import { useCallback, useState, type ReactNode } from 'react';
import { useOpenMatch } from '../../components/history/useOpenMatch';
import { makeStyles, Row, Screen, Stack, useLayout } from '../../design-system';
import type { MatchDigest } from '../../domain/digest';
import type { Match } from '../../domain/match';
import { Matches } from './Matches';
import { SummaryPane } from './SummaryPane';
import { useBrowsing } from './useBrowsing';

type Props = { history: MatchDigest[]; header: ReactNode };

/** The list, and on a tablet the chosen result beside it. Turned to where only one fits, a pane in use stays. */
export function MatchBrowser({ history, header }: Props) {
  const styles = useStyles();
  const openMatch = useOpenMatch();
  const { isTablet, isWide } = useLayout();
  const hasBoth = isTablet && isWide;
  const { listing, filter, setFilter, shownId, choose } = useBrowsing(history);
  const [isPaneInUse, setPaneInUse] = useState(false);

  const open = useCallback(
    (match: Match) => {
      if (match.status === 'finished' && hasBoth) {
        choose(match.id);
        setPaneInUse(true);
      } else {
        openMatch(match);
      }
    },
    [openMatch, choose, hasBoth],
  );

  return (
    <Screen aboveTabs scrolls={false}>
      <Row fill align="stretch">
        {(hasBoth || !isPaneInUse) && (
          <Stack fill={!hasBoth} style={hasBoth && styles.sidebar}>
            {header}
            <Matches
              history={history}
              listing={listing}
              filter={filter}
              onFilter={setFilter}
              selectedId={hasBoth ? shownId : undefined}
              onPress={open}
            />
          </Stack>
        )}
        {(hasBoth || isPaneInUse) && (
          <SummaryPane
            matchId={shownId}
            isAlone={!hasBoth}
            onUse={setPaneInUse}
          />
        )}
      </Row>
    </Screen>
  );
}

const useStyles = makeStyles(colors => ({
  sidebar: { width: 370, borderRightWidth: 1, borderColor: colors.hairline },
}));
