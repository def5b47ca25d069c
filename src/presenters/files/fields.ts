import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import lowerCase from 'lodash/lowerCase';
import upperFirst from 'lodash/upperFirst';
import { validate as isUuid } from 'uuid';
import type { Kick, Shootout } from '../../domain/shootout';
import { listInWords } from '../../i18n/phrases';
import { eventName } from '../events';
import { formatElapsed, formatScore } from '../figures';
import { formatAsWritten } from '../matchFacts';
import {
  availabilityName,
  homeAwayName,
  positionName,
  slotName,
} from '../names';
import { kickOutcome, kicksFirst, penaltiesLine } from '../penalties';
import { periodsInWords } from '../periods';
import { colourChoices } from '../teamIdentity';
import { footName } from '../teams';

/** The name of each team and person, by id. */
export type Names = ReadonlyMap<unknown, string>;

const FIELD_NAMES: Record<string, MessageDescriptor> = {
  name: msg`Name`,
  nameSnapshot: msg`Name`,
  guestName: msg`Name`,
  shortName: msg`Short name`,
  colour: msg`Colour`,
  notes: msg`Notes`,
  archived: msg`Archived`,
  role: msg`Role`,
  number: msg`Number`,
  position: msg`Position`,
  foot: msg`Foot`,
  availability: msg`Availability`,
  captain: msg`Captain`,
  birthDate: msg`Birth date`,
  teamId: msg`Team`,
  opponentId: msg`Opponent`,
  season: msg`Season`,
  competition: msg`Competition`,
  dateTime: msg`Kick-off`,
  homeAway: msg`Home or away`,
  venue: msg`Venue`,
  status: msg`Status`,
  untimed: msg`Entered from memory`,
  leftOut: msg`Left out`,
  score: msg`Score`,
  currentPeriod: msg`Period`,
  period: msg`Period`,
  clockMs: msg`Clock`,
  isGuest: msg`Guest`,
  startSlot: msg`Started as`,
  slot: msg`Position`,
  type: msg`Event`,
  playerId: msg`Player`,
  secondPlayerId: msg`Other player`,
  'goal.playerId': msg`Scorer`,
  'goal.secondPlayerId': msg`Assist`,
  'sub.playerId': msg`Goes off`,
  'sub.secondPlayerId': msg`Comes on`,
  countsAsFoul: msg`Counts as a foul`,
  ownGoal: msg`Own goal`,
  oppNumber: msg`Number`,
  oppName: msg`Player`,
  onBench: msg`On the bench`,
  flying: msg`Flying goalkeeper`,
  order: msg`Order of events`,
  extraTime: msg`Extra time`,
  shootout: msg`Penalties`,
  totals: msg`Penalties`,
  kicks: msg`Kicks`,
  kicksEach: msg`Kicks before sudden death`,
  first: msg`Order of kicks`,
  for: msg`Our penalties`,
  against: msg`Their penalties`,
  ownFormat: msg`A format of its own`,
  periodMin: msg`Period length`,
  periods: msg`Periods`,
  timeouts: msg`Timeouts`,
  foulThreshold: msg`Foul warning`,
  cardsAsFouls: msg`Cards count as fouls`,
  clockDirection: msg`Clock direction`,
  theme: msg`Theme`,
};

/** A field with no words of its own goes by its name in the file. */
export function fieldName(field: string, eventType?: unknown) {
  const words = FIELD_NAMES[`${eventType}.${field}`] ?? FIELD_NAMES[field];
  return words ? i18n._(words) : upperFirst(lowerCase(field));
}

/** A staff member's role is free text, and has none. */
const CHOICES = new Map([
  ['setup', msg`Draft`],
  ['live', msg`Live`],
  ['finished', msg`Finished`],
  ['starter', msg`Starter`],
  ['bench', msg`Bench`],
  ['up', msg`Counts up`],
  ['down', msg`Counts down`],
  ['system', msg`System`],
  ['light', msg`Light`],
  ['dark', msg`Dark`],
]);

function choiceName(choice: string) {
  const words = CHOICES.get(choice);
  return words ? i18n._(words) : choice;
}

const VALUE_WORDS: Record<string, (value: never) => string | undefined> = {
  availability: availabilityName,
  position: positionName,
  foot: footName,
  slot: slotName,
  startSlot: slotName,
  homeAway: homeAwayName,
  type: eventName,
  score: formatScore,
  extraTime: periodsInWords,
  shootout: (shootout: Shootout) =>
    penaltiesLine({ shootout }) ?? t`No kick yet`,
  totals: formatScore,
  kicks: (kicks: Kick[]) =>
    listInWords(kicks.map(({ scored }) => kickOutcome(scored))),
  first: kicksFirst,
  clockMs: formatElapsed,
  status: choiceName,
  role: choiceName,
  clockDirection: choiceName,
  theme: choiceName,
  birthDate: (day: string) => formatAsWritten(day, 'date'),
  dateTime: (time: string) => formatAsWritten(time, 'dateAndTime'),
  colour: (colour: string) =>
    colourChoices(colour).find(({ hex }) => hex === colour.toUpperCase())?.name,
  order: (isOurs: boolean) => (isOurs ? t`As entered` : t`Another order`),
};

function anyValue(value: unknown, names: Names): string {
  if (typeof value === 'boolean') {
    return value ? t`Yes` : t`No`;
  }
  if (typeof value === 'object' && value) {
    return listInWords(Object.values(value).map(each => anyValue(each, names)));
  }
  const text = String(value);
  return names.get(value) ?? (isUuid(text) ? `#${text.slice(-4)}` : text);
}

/** Undefined for a field that is not filled in. */
export const valueText = (field: string, value: unknown, names: Names) =>
  value === undefined
    ? undefined
    : (VALUE_WORDS[field]?.(value as never) ?? anyValue(value, names));
