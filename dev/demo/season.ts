import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import range from 'lodash/range';
import type { MatchRecord } from '../../src/domain/match';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { seasonOf, toDateTime } from '../../src/engine/dates';
import type { Context } from '../../src/engine/outcome';
import { playMatch } from './playMatch';
import { demoOpponents, demoTeam } from './squads';

/** Beyond this many, matches repeat under new ids, which keeps ten seasons quick to make. */
const DIFFERENT_MATCHES = 40;
const LIVE_AT_MS = 738_000;

type Options = {
  now: number;
  finished?: number;
  eventsPerMatch?: number;
  /** The events so far in a match that is being played; none for no such match. */
  liveEvents?: number;
};

const idPrefix = (series: number) =>
  `${series.toString(16).padStart(8, '0')}-d300-4000-8000-`;

/** Each series has ids of its own. */
export function contextFor(series: number, now: number): Context {
  let issued = 0;
  return {
    now,
    newId: () => idPrefix(series) + String((issued += 1)).padStart(12, '0'),
  };
}

/** Half past seven, this many days from now. */
export const eveningIn = (days: number, now: number) =>
  set(addDays(now, days), { hours: 19, minutes: 30, seconds: 0 });

/** A team, its opponents and their matches, the same on every call. */
export function demoSeason({
  now,
  finished = 14,
  eventsPerMatch = 150,
  liveEvents,
}: Options) {
  const context = contextFor(0, now);
  const team = demoTeam(context);
  const opponents = demoOpponents(context);
  const opponentId = (index: number) =>
    opponents[index % opponents.length]?.team.id ?? '';

  const played = range(1, Math.min(finished, DIFFERENT_MATCHES) + 1).map(seed =>
    JSON.stringify(
      playMatch(
        team,
        opponentId(seed),
        { seed, events: eventsPerMatch },
        contextFor(seed, now),
      ),
    ),
  );
  const matches = range(finished).map((index): MatchRecord => {
    const original = index % DIFFERENT_MATCHES;
    const record: MatchRecord = JSON.parse(
      played[original]?.replaceAll(
        idPrefix(original + 1),
        idPrefix(index + 1),
      ) ?? '',
    );
    const date = eveningIn(-5 - index * 9, now);
    const isHome = index % 2 === 0;
    return {
      ...record,
      journal: [],
      match: {
        ...record.match,
        season: seasonOf(date),
        dateTime: toDateTime(date),
        competition: index % 4 === 2 ? 'Cup' : 'League',
        homeAway: isHome ? 'home' : 'away',
        venue: isHome ? 'Pabellón Norte' : undefined,
      },
    };
  });
  const live = liveEvents
    ? [
        playMatch(
          team,
          opponentId(0),
          { seed: 0, events: liveEvents, liveAtMs: LIVE_AT_MS },
          context,
        ),
      ]
    : [];
  return {
    settings: { ...DEFAULT_SETTINGS, openMatchId: live[0]?.match.id },
    teams: [team, ...opponents],
    matches: [...live, ...matches],
  };
}
