import type { EventType } from '../../domain/eventKinds';
import type { Person } from '../match/queries/people';
import type { NumberClash } from '../shirtNumbers';

/** Why a match's list of people cannot be changed, or cannot kick off. */
export type RosterReason =
  | ({ code: 'numberTakenInMatch' } & NumberClash<Person>)
  | { code: 'alreadyInMatch'; name: string }
  | { code: 'guestGone' }
  | { code: 'bothTookPart'; name: string }
  | { code: 'startedMatch'; who?: Person }
  | { code: 'namedInEvent'; who?: Person; type: EventType; minute: number }
  | { code: 'alreadyStarted' }
  | { code: 'emptySlots'; goalkeeper: boolean; outfield: number }
  | { code: 'sharedNumber'; first: Person; second: Person; number: number };
