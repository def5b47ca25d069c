import sortBy from 'lodash/sortBy';
import {
  courtSlotSchema,
  matchPlayerSchema,
  SLOTS,
  type Match,
  type MatchPlayer,
} from '../../domain/match';
import type { Player } from '../../domain/team';
import { slotOf, startingLineup } from '../match/lineup';
import { mendMatchPlayer } from './mend';
import { checkUnique, fault, parseRows, valuesOf, type FileRow } from './rows';

/** A guest has a name of their own; anyone else has a snapshot, which outlives the player. */
function named(row: FileRow<MatchPlayer>, squad: Player[]): MatchPlayer {
  const { guestName, nameSnapshot, ...player } = row.value;
  if (player.isGuest) {
    if (player.playerId) {
      throw fault(row, 'playerId', { code: 'guestInSquad' });
    }
    if (!guestName && !nameSnapshot) {
      throw fault(row, 'guestName', { code: 'namelessGuest' });
    }
    return { ...player, guestName: guestName ?? nameSnapshot };
  }
  const inSquad = squad.find(({ id }) => id === player.playerId);
  const name = nameSnapshot ?? inSquad?.name ?? guestName;
  if (!name) {
    throw fault(row, 'playerId', { code: 'notInSquad' });
  }
  return { ...player, nameSnapshot: name };
}

/** A starter with no slot takes the one that they were last in, or else a free one. No figure depends on which. */
function startSlots(rows: FileRow<MatchPlayer>[], slotRows: FileRow[]) {
  const lineup = startingLineup(valuesOf(rows));
  const unplaced = () =>
    rows.filter(
      ({ value }) => value.role === 'starter' && !slotOf(lineup, value.id),
    );
  for (const { value: last } of parseRows(courtSlotSchema, slotRows)) {
    if (unplaced().some(({ value }) => value.id === last.matchPlayerId)) {
      lineup[last.slot] ??= last.matchPlayerId;
    }
  }
  for (const row of sortBy(
    unplaced(),
    ({ value }) => value.position !== 'GK',
  )) {
    const free = SLOTS.find(slot => !lineup[slot]);
    if (!free) {
      throw fault(row, 'role', { code: 'sixthStarter' });
    }
    lineup[free] = row.value.id;
  }
  return lineup;
}

/** The people in one match. */
export function readRoster(
  match: Match,
  squad: Player[],
  playerRows: FileRow[],
  slotRows: FileRow[],
): MatchPlayer[] {
  const rows = parseRows(matchPlayerSchema, playerRows, mendMatchPlayer);
  checkUnique(rows, 'id', 'playerId', 'startSlot');
  // A draft's numbers are checked when it starts.
  if (match.status !== 'setup') {
    checkUnique(rows, 'number');
  }
  const seated = rows.find(
    ({ value }) => value.startSlot && value.role === 'bench',
  );
  if (seated) {
    throw fault(seated, 'startSlot', { code: 'slotOnBench' });
  }
  const lineup = startSlots(rows, slotRows);
  return rows.map(row => ({
    ...named(row, squad),
    startSlot: slotOf(lineup, row.value.id),
  }));
}
