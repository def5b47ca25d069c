import { t } from '@lingui/core/macro';
import compact from 'lodash/compact';
import * as v from 'valibot';
import { matchEventSchema } from '../../domain/match';
import { matchMinute } from '../../domain/periods';
import type { Player } from '../../domain/team';
import {
  differencesIn,
  type Clash,
  type Difference,
} from '../../engine/files/differences';
import type { TeamOrMatch } from '../../engine/files/onDevice';
import type { Fields } from '../../engine/files/rows';
import { listInWords } from '../../i18n/phrases';
import { eventName } from '../events';
import { fieldName, valueText, type Names } from './fields';

/** One line of the comparison. A side that lacks the thing has no words. */
export type DifferenceRow = {
  title: string;
  detail?: string;
  ours?: string;
  theirs?: string;
};

export const detailRow = (
  { field = '', ours, theirs }: Difference,
  names: Names,
): DifferenceRow => ({
  title: fieldName(field),
  ours: valueText(field, ours, names),
  theirs: valueText(field, theirs, names),
});

const nameOf = ({ name, guestName, nameSnapshot }: Fields) =>
  String(name ?? guestName ?? nameSnapshot ?? '');

/** What a row is called, and what stands for it on a side that has it. */
function rowWords(list: string, row: Fields, clash: Clash, names: Names) {
  const holder = [clash.ours, clash.theirs].find(
    record => 'events' in record && record.events.some(event => event === row),
  );
  if (holder && 'match' in holder && v.is(matchEventSchema, row)) {
    const people = compact(
      [row.playerId, row.secondPlayerId].map(id => names.get(id)),
    );
    return {
      title: holder.match.untimed
        ? eventName(row.type)
        : `${matchMinute(row, holder.match)}′ ${eventName(row.type)}`,
      present: listInWords(people) || t`Recorded`,
    };
  }
  const title = nameOf(row) || fieldName(list);
  if ('match' in clash.ours) {
    return { title, present: t`In the match` };
  }
  return {
    title,
    present: list === 'staff' ? t`On the staff` : t`In the squad`,
  };
}

export const namesIn = (records: TeamOrMatch[]): Names =>
  new Map(
    records
      .flatMap((record): Fields[] =>
        'team' in record ? [record.team, ...record.players] : record.players,
      )
      .map(row => [row.id, nameOf(row)]),
  );

/** All that differs between the device's version and the file's. */
export function differenceRows(
  clash: Clash,
  teamNames: Names,
  staying: Player[],
) {
  const names = new Map([...teamNames, ...namesIn([clash.theirs, clash.ours])]);
  return differencesIn(clash).map((difference): DifferenceRow => {
    const { list, row, field, ours, theirs } = difference;
    if (!list || !row) {
      return detailRow(difference, names);
    }
    const { title, present } = rowWords(list, row, clash, names);
    if (field) {
      const detail = fieldName(field, row.type);
      return { ...detailRow(difference, names), title, detail };
    }
    return {
      title,
      detail: staying.some(({ id }) => id === row.id)
        ? t`Stays: a match needs them`
        : undefined,
      ours: ours ? present : undefined,
      theirs: theirs ? present : undefined,
    };
  });
}
