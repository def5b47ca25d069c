import * as v from 'valibot';
import type { Action } from '../../domain/actions';
import type { EventType } from '../../domain/eventKinds';
import type { Migration } from './migration';

// Version 1 named each action in its journals in English.

const EVENT_LABELS: Record<string, EventType> = {
  goal: 'goal',
  'opp. goal': 'oppGoal',
  foul: 'foul',
  'opp. foul': 'oppFoul',
  'yellow card': 'yellow',
  'red card': 'red',
  save: 'save',
  timeout: 'timeout',
  'opp. timeout': 'oppTimeout',
  substitution: 'sub',
  swap: 'swap',
};

const OTHER_LABELS: Record<
  string,
  Exclude<Action['code'], 'entered' | 'added'>
> = {
  assist: 'assist',
  'line change': 'lineChange',
  edit: 'edit',
  deletion: 'deletion',
  'clock change': 'clockChange',
  'start of period': 'periodStart',
  'end of period': 'periodEnd',
  'end of match': 'matchEnd',
  reopening: 'reopening',
  'added guest': 'guestAdded',
  'added player': 'playerAdded',
  'guest edit': 'guestEdit',
  removal: 'removal',
};

function actionLabelled(label: string): Action {
  const event = label.replace(/^added /, '');
  const type = EVENT_LABELS[event];
  return type
    ? { code: event === label ? 'entered' : 'added', type }
    : { code: OTHER_LABELS[label] ?? 'edit' };
}

const labelledJournal = v.array(v.looseObject({ label: v.string() }));

export const toVersion2: Migration = rows =>
  v.is(labelledJournal, rows.journal)
    ? {
        ...rows,
        journal: rows.journal.map(({ label, ...entry }) => ({
          action: actionLabelled(label),
          ...entry,
        })),
      }
    : rows;
