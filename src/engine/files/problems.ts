import type { FieldProblem } from '../../domain/fieldProblems';
import type { Team } from '../../domain/team';
import type { Person } from '../match/queries/people';
import type { Obstacle } from '../match/replay/obstacle';

/** What is wrong with one field of one row. */
export type RowFault =
  | { code: 'invalid'; problem: FieldProblem }
  | { code: 'duplicate'; ofRow: number }
  | { code: 'noSuchTeam' }
  | { code: 'noSuchMatch' }
  | { code: 'notInMatch' }
  | { code: 'notInSquad' }
  | { code: 'otherTeam' }
  | { code: 'wrongKind'; name: string; wanted: Team['kind'] }
  | { code: 'tooLargeToStore'; limitKb: number }
  | { code: 'tooManyEvents'; limit: number }
  | { code: 'noSuchPeriod'; last: number }
  | { code: 'periodNotPlayed'; period: number }
  | { code: 'lateStart' }
  | { code: 'afterPeriodEnd'; period: number; endMs: number }
  | { code: 'namedTwice' }
  | { code: 'impossible'; obstacle: Obstacle['reason']; who?: Person }
  | { code: 'guestInSquad' }
  | { code: 'namelessGuest' }
  | { code: 'timedResult' }
  | { code: 'shootoutInPlay' }
  | { code: 'noWinner' }
  | { code: 'strayKick' | 'badTaker'; kick: number }
  | { code: 'sixthStarter' }
  | { code: 'slotOnBench' };

/** Why a file is refused. */
export type FileFault =
  | { code: 'unreadable' }
  | { code: 'tooLarge'; limitMb: number }
  | { code: 'notUtf8' }
  | { code: 'notOurs' }
  | { code: 'spreadsheet' }
  | { code: 'incomplete' }
  | { code: 'newer' }
  | { code: 'noTeam' }
  | { code: 'missingList'; list: string }
  | { code: 'emptyRow'; list: string; row: number }
  | {
      code: 'badRow';
      list: string;
      row: number;
      name?: string;
      field: string;
      why: RowFault;
    }
  | { code: 'badSetting'; field: string; problem: FieldProblem }
  | { code: 'squadTooLarge'; name: string; players: number; limit: number }
  | { code: 'kindDiffers'; name: string };

/** A part of a backup that is not sound. The rest restores without it. */
export type Skipped = {
  kind: 'team' | 'match' | 'settings' | 'rows';
  /** The team's name, or a match's opponent and kick-off, as far as they can be read. */
  name?: string;
  dateTime?: string;
  fault: FileFault;
};

export class FileProblem extends Error {
  fault: FileFault;

  constructor(fault: FileFault) {
    super(fault.code);
    this.fault = fault;
  }
}
