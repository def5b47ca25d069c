import sumBy from 'lodash/sumBy';
import { DIGEST_VERSION, type MatchDigest } from '../../domain/digest';
import type { MatchRecord } from '../../domain/match';
import { withCaches } from '../match/command';
import { timeOnCourtMs } from '../match/figures';
import { storedName } from '../match/people';
import { timePlayedMs } from '../match/reading';
import { figuresOf, replay } from '../match/replay';

/** Guests count in the totals, and have no line of their own. */
export function digestOf(record: MatchRecord): MatchDigest {
  const played = replay(record);
  const playedMs = timePlayedMs(record);
  const everyone = record.players.map(player => ({
    ...player,
    name: storedName(player),
    figures: figuresOf(played, player.id),
  }));
  const guests = everyone.filter(({ isGuest }) => isGuest);
  return {
    version: DIGEST_VERSION,
    match: withCaches(record).match,
    totals: {
      fouls: sumBy(played.periods, ({ fouls }) => fouls.for),
      yellows: sumBy(everyone, ({ figures }) => figures.yellows),
      reds: sumBy(everyone, ({ figures }) => figures.reds),
      guestGoals: sumBy(guests, ({ figures }) => figures.goals),
      ownGoals: played.ownGoals,
      unknownGoals: played.unknownGoals,
    },
    squad: everyone
      .filter(({ isGuest }) => !isGuest)
      .map(({ id, playerId = id, name, number, startSlot, figures }) => ({
        playerId,
        name,
        number,
        startSlot,
        appeared: figures.appeared,
        playedMs: timeOnCourtMs(figures, playedMs),
        goals: figures.goals,
        assists: figures.assists,
        saves: figures.saves,
        fouls: figures.fouls,
        yellows: figures.yellows,
        reds: figures.reds,
      })),
    guests: guests.map(({ name, number, position }) => ({
      name,
      number,
      position,
    })),
  };
}
