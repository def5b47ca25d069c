import { msg, t } from '@lingui/core/macro';
import type { Action } from '../domain/actions';
import type { EventType } from '../domain/eventKinds';
import { sentenceFor, wordsFor } from '../i18n/phrases';

export const eventName = wordsFor<EventType>({
  goal: msg`Goal`,
  oppGoal: msg`Opp. goal`,
  foul: msg`Foul`,
  oppFoul: msg`Opp. foul`,
  yellow: msg`Yellow card`,
  oppYellow: msg`Opp. yellow`,
  red: msg`Red card`,
  oppRed: msg`Opp. red`,
  save: msg({ message: 'Save', context: 'by a goalkeeper' }),
  timeout: msg`Timeout`,
  oppTimeout: msg`Opp. timeout`,
  sub: msg`Substitution`,
  swap: msg`Swap`,
  periodStart: msg`Start of period`,
  periodEnd: msg`End of period`,
});

/** An event's name inside a sentence. */
export const eventNoun = wordsFor<EventType>({
  goal: msg`goal`,
  oppGoal: msg`opp. goal`,
  foul: msg`foul`,
  oppFoul: msg`opp. foul`,
  yellow: msg`yellow card`,
  oppYellow: msg`opp. yellow`,
  red: msg`red card`,
  oppRed: msg`opp. red`,
  save: msg`save`,
  timeout: msg`timeout`,
  oppTimeout: msg`opp. timeout`,
  sub: msg`substitution`,
  swap: msg`swap`,
  periodStart: msg`start of period`,
  periodEnd: msg`end of period`,
});

/** What Undo would take back. */
export const actionNoun = sentenceFor<Action>({
  entered: ({ type }) => eventNoun(type),
  added: ({ type }) => t`added ${eventNoun(type)}`,
  assist: () => t`assist`,
  lineChange: () => t`line change`,
  edit: () => t`edit`,
  deletion: () => t`deletion`,
  stint: () => t`stint`,
  startingFive: () => t`starting five`,
  periodLength: () => t`period length`,
  clockChange: () => t`clock change`,
  periodStart: () => t`start of period`,
  periodEnd: () => t`end of period`,
  format: () => t`format`,
  extraTime: () => t`extra time`,
  penalties: () => t`penalties`,
  kickOrder: () => t`order`,
  kick: () => t`kick`,
  totals: () => t`totals`,
  matchEnd: () => t`end of match`,
  reopening: () => t`reopening`,
  guestAdded: () => t`added guest`,
  playerAdded: () => t`added player`,
  guestEdit: () => t`guest edit`,
  removal: () => t`removal`,
});
