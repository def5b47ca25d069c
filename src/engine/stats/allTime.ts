import memoize from 'lodash/memoize';
import type { MatchDigest } from '../../domain/digest';
import type { Player } from '../../domain/team';
import { matching } from '../history/filter';
import { withStatus } from '../history/history';
import { onceEach } from '../onceEach';
import { rosterOf } from './roster';
import { playerTotals } from './totals';

const NO_SQUAD: Player[] = [];

const known = onceEach((history: MatchDigest[]) =>
  memoize((teamId: string | undefined) =>
    onceEach((squad: Player[]) => {
      const played = matching(withStatus(history, 'finished'), { teamId });
      const players = playerTotals(played, squad);
      return { played, players, roster: rosterOf(players, squad) };
    }),
  ),
);

/** A team's finished matches and all who were in them. No filter changes these, so they are worked out once. */
export const allTimeOf = (
  history: MatchDigest[],
  teamId: string | undefined,
  squad = NO_SQUAD,
) => known(history)(teamId)(squad);
