import type { EventType } from '../../domain/eventKinds';
import type { Format } from '../../domain/periods';
import type { Person } from './queries/people';
import type { Obstacle } from './replay/obstacle';

/** Why something cannot be entered or corrected in a match. */
export type MatchReason =
  | { code: 'matchGone' }
  | { code: 'notInPlay' }
  | { code: 'notFinished' }
  | { code: 'noPeriodToStart' }
  | { code: 'timeUp' }
  | { code: 'noTimeoutsLeft' }
  | { code: 'tooManyEvents'; limit: number }
  | { code: 'nothingToUndo' }
  | { code: 'nothingToRedo' }
  | { code: 'tooLargeToUndo' }
  | { code: 'nobodyNamed' }
  | { code: 'namedTwice' }
  | { code: 'scorerAssists' }
  | { code: 'noGoalToAssist' }
  | { code: 'personGone' }
  | { code: 'sentOff'; who?: Person }
  | { code: 'tooFewComeOff'; missing: number }
  | { code: 'eventGone' }
  | { code: 'markerIsFixed' }
  | { code: 'intervalCardIsNoFoul' }
  | { code: 'periodNotStarted'; format: Format; period: number }
  | {
      code: 'timeNotPlayed';
      format: Format;
      period: number;
      clockMs: number;
      playedMs: number;
    }
  | { code: 'periodNotOver' }
  | { code: 'periodTooLong'; lengthMs: number }
  | { code: 'periodTooShort'; type: EventType; clockMs: number }
  | { code: 'periodHasStarted'; format: Format; period: number }
  | {
      code: 'eventCutOff';
      format: Format;
      period: number;
      type: EventType;
      clockMs: number;
    }
  | { code: 'timeoutsTaken'; format: Format; period: number; taken: number }
  | { code: 'noTiebreak' }
  | { code: 'stintBackwards' }
  | { code: 'restUnplayed' }
  | {
      code: 'onCourtThen';
      who?: Person;
      format: Format;
      period: number;
      clockMs: number;
    }
  | { code: 'offCourtThen'; who?: Person }
  | { code: 'courtFullThen' }
  | { code: 'sentOffByThen'; who?: Person; minute: number }
  | {
      code: 'impossibleEvent';
      obstacle: Obstacle['reason'];
      who?: Person;
      type: EventType;
      minute: number;
    };
