import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import type { SetupNotes } from '../../components/LineupBoard/setupNotes';
import type { DetailsForm } from '../../components/MatchDetails/detailsForm';
import type { MatchRecord } from '../../domain/match';
import { MINUTE } from '../../domain/time';
import { cardWarnings, playedThatDayMs } from '../../engine/history/squadNotes';
import { unfitPlayer } from '../../engine/match/commands/draftSquad';
import { withShortNames } from '../../engine/match/queries/people';
import { cardWarningTexts } from '../../presenters/cardWarnings';
import { availabilityName } from '../../presenters/names';
import { useHistory } from '../../store/history';
import { useClub, useSquad } from '../../store/teams';

/** What the squad and its earlier matches say about the people in a draft, for its details as they are typed. */
export function useSquadNotes(
  { match: { id, teamId }, players }: MatchRecord,
  { form }: DetailsForm,
) {
  const history = useHistory();
  const squad = useSquad(teamId);
  const club = useClub();
  const [season, competition, dateTime, undated] = useWatch({
    control: form.control,
    name: ['season', 'competition', 'dateTime', 'undated'],
  });
  const { warnings, playedMs } = useMemo(() => {
    const fixture = {
      id,
      teamId,
      season,
      dateTime,
      undated: Boolean(undated),
      competition: competition ?? undefined,
    };
    return {
      warnings: cardWarningTexts(
        cardWarnings(history ?? [], fixture, withShortNames(squad)),
      ),
      playedMs: playedThatDayMs(history ?? [], fixture, squad),
    };
  }, [history, squad, id, teamId, season, competition, dateTime, undated]);

  const notes: SetupNotes = new Map(
    players.map(listed => {
      const unfit = unfitPlayer(listed, club);
      const todayMs = listed.playerId ? playedMs?.[listed.playerId] : undefined;
      return [
        listed.id,
        {
          reasonOut: unfit && availabilityName(unfit.availability),
          minutesToday: todayMs && Math.round(todayMs / MINUTE),
        },
      ];
    }),
  );
  return { notes, warnings, hasPlayedToday: Boolean(playedMs) };
}
