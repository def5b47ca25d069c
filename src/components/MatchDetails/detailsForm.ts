import sortBy from 'lodash/sortBy';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { requiredText } from '../../domain/fields';
import { matchSchema, type Match } from '../../domain/match';
import { seasonOf } from '../../engine/dates';
import { knownSpelling, valuesUsed } from '../../engine/history/history';
import type { MatchDetails } from '../../engine/match/commands/setup';
import { foldText } from '../../engine/text';
import { useHistory } from '../../store/history';
import { typedOpponent } from '../../store/opponents';
import { useAllTeams, useTeam } from '../../store/teams';
import { resolverFor } from '../forms/resolverFor';

const { season, competition, dateTime, undated, homeAway, venue, notes } =
  matchSchema.entries;

const detailsSchema = v.object({
  opponent: requiredText({ code: 'noOpponent' }),
  season,
  competition,
  dateTime,
  undated,
  homeAway,
  venue,
  notes,
});

/** The form for a match's details, in setup or afterwards. */
export function useDetailsForm(match: Match) {
  const opponent = useTeam(match.opponentId)?.team.name ?? '';
  const form = useForm({
    resolver: resolverFor(detailsSchema),
    defaultValues: {
      opponent,
      season: match.season,
      competition: match.competition ?? '',
      dateTime: match.dateTime,
      undated: match.undated ?? null,
      homeAway: match.homeAway,
      venue: match.venue ?? '',
      notes: match.notes ?? '',
    },
  });
  const others = (useHistory() ?? []).filter(
    each => each.match.id !== match.id,
  );
  const opponents = useAllTeams().flatMap(({ team }) =>
    team.kind === 'opponent' && !team.archived ? team.name : [],
  );
  const known = {
    opponent: sortBy([...new Set(opponents)], foldText),
    season: [
      ...new Set([seasonOf(new Date()), ...valuesUsed(others, 'season')]),
    ],
    competition: valuesUsed(others, 'competition'),
  };

  /** Typed text takes a spelling that is already in use, unless it respells the match's own. */
  const spelled = (key: 'season' | 'competition', typed: string) =>
    knownSpelling(
      typed,
      foldText(typed) === foldText(match[key] ?? '') ? [] : known[key],
    );

  /** Gives the details their known spellings, and finds or makes the opponent. */
  const settle = ({
    opponent: opponentName,
    ...typed
  }: v.InferOutput<typeof detailsSchema>): MatchDetails => ({
    ...typed,
    ...typedOpponent(opponentName, match),
    season: spelled('season', typed.season),
    competition: typed.competition && spelled('competition', typed.competition),
  });

  return { form, known, settle };
}

export type DetailsForm = ReturnType<typeof useDetailsForm>;
