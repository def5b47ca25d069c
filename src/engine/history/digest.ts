import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import { DIGEST_VERSION, type MatchDigest } from '../../domain/digest';
import type { MatchRecord } from '../../domain/match';
import { identified } from '../guests/identity';
import { withCaches } from '../match/commands/command';
import { storedName } from '../match/queries/people';
import { teamLine } from '../match/queries/playerLines';
import { figuresOf, replay } from '../match/replay';
import { timeOnCourtMs } from '../match/replay/figures';

const LISTING = ['guestIdentity', 'name', 'number', 'startSlot'] as const;

/** Guests count in the totals, and have no line of their own. */
export function digestOf(record: MatchRecord): MatchDigest {
  const played = replay(record);
  const team = teamLine(record);
  const everyone = identified(record.players).map(player => ({
    ...player,
    name: storedName(player),
    figures: figuresOf(played, player.id),
  }));
  const guests = everyone.filter(({ isGuest }) => isGuest);
  return {
    version: DIGEST_VERSION,
    match: withCaches(record).match,
    totals: {
      ...pick(team, 'fouls', 'yellows', 'reds', 'ownGoals', 'unknownGoals'),
      guestGoals: sumBy(guests, ({ figures }) => figures.goals),
    },
    squad: everyone
      .filter(({ isGuest }) => !isGuest)
      .map(({ id, playerId = id, figures, ...player }) => ({
        playerId,
        ...pick(player, LISTING),
        appeared: figures.appeared,
        playedMs: timeOnCourtMs(figures, team.playedMs),
        goals: figures.goals,
        assists: figures.assists,
        saves: figures.saves,
        fouls: figures.fouls,
        yellows: figures.yellows,
        reds: figures.reds,
      })),
    guests: guests.map(guest => pick(guest, ...LISTING, 'position')),
  };
}
