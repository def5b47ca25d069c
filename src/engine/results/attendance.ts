import differenceBy from 'lodash/differenceBy';
import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import type { MatchPlayer } from '../../domain/match';
import type { Player } from '../../domain/team';
import { absentees, squadFields } from '../guests/roster';
import type { Command } from '../match/commands/command';
import { peopleOf, personIn, type Person } from '../match/queries/people';
import { accept, refuse, type Context } from '../outcome';
import { byShirtNumber } from '../teams/squad';
import {
  creditsOf,
  whoPlayed,
  type Scoresheet,
  type SheetChange,
} from './scoresheet';

export type Attendee = Person & { hasPlayed: boolean };

/**
 * Everyone who might have played. The squad players who were not in the match when the
 * sheet was opened come last, and stay there once they are ticked.
 */
export function attendeesOf(
  sheet: Scoresheet,
  squad: Player[],
  atFirst: MatchPlayer[],
): Attendee[] {
  const { draft } = sheet;
  const absent = absentees(draft, squad).map((player): MatchPlayer => ({
    id: player.id,
    matchId: draft.match.id,
    role: 'bench',
    ...squadFields(player),
  }));
  const played = new Set(whoPlayed(sheet).map(({ id }) => id));
  return sortBy(
    byShirtNumber([...peopleOf([...draft.players, ...absent], squad).values()]),
    ({ isGuest, playerId }) =>
      !isGuest && !atFirst.some(each => each.playerId === playerId),
  ).map(person => ({ ...person, hasPlayed: played.has(person.id) }));
}

/** Carries out a command on the sheet's people or details, unless somebody's credits would go with it. */
export const onDraft =
  (command: Command, context: Context): SheetChange =>
  sheet => {
    const outcome = command(sheet.draft, context);
    if (!outcome.ok) {
      return outcome;
    }
    const lost = differenceBy(
      whoPlayed(sheet),
      outcome.value.players,
      'id',
    ).find(({ id }) => Object.values(creditsOf(sheet, id)).some(Boolean));
    return lost
      ? refuse({
          code: 'hasCredits',
          who: personIn(sheet.draft.players, lost.id),
        })
      : accept({ ...sheet, draft: outcome.value });
  };

export const togglePlayed =
  (personId: string): SheetChange =>
  sheet =>
    accept({ ...sheet, unticked: xor(sheet.unticked, [personId]) });
