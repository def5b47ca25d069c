import { sortRecords, type TeamOrMatch } from '../engine/files/onDevice';
import { planOverwrite, playersLeaving } from '../engine/files/overwrite';
import { placeholdersFor } from '../engine/files/placeholders';
import {
  matchesAfterMerges,
  withMatchesAsTheyAre,
} from '../engine/merging/olderRecords';
import type { Collections } from './collections';
import { carryOut } from './importAll';
import { isMatchKey, keyOf, type DeletedKey } from './keys';
import { listDeleted, type DeletedItem } from './recentlyDeleted';
import { readMatches, readTeams, tryLoad } from './records';

/**
 * Stores an item of Recently deleted again, with any deleted team that its matches need.
 * What holds its place goes there in turn. A copy that cannot be read, or stored, stays.
 */
export async function putBack(store: Collections, item: DeletedItem) {
  const copies = new Map<DeletedKey, TeamOrMatch>();
  let unread = 0;
  async function take({ keys }: DeletedItem) {
    for (const key of keys) {
      const record = await tryLoad(store, key);
      if (typeof record === 'object') {
        copies.set(key, record);
      } else if (record) {
        unread += 1;
      }
    }
  }

  const teams = await readTeams(store);
  const taken = () =>
    matchesAfterMerges(sortRecords([...copies.values()]), teams);
  const absentTeams = () =>
    placeholdersFor(taken(), Date.now()).filter(
      ({ team }) => !teams.has(team.id),
    );
  await take(item);
  const others = (await listDeleted(store)).filter(
    ({ key }) => key !== item.key,
  );
  for (const absent of absentTeams()) {
    const holder = others.find(({ original }) => original === keyOf(absent));
    if (holder) {
      await take(holder);
    }
  }

  const records = taken();
  records.teams.push(...absentTeams());
  const ids =
    playersLeaving(records.teams, teams).length > 0
      ? undefined
      : records.matches.map(({ match }) => match.id);
  const held = { teams, matches: await readMatches(store, { ids }) };
  const wanted = isMatchKey(item.original)
    ? records
    : withMatchesAsTheyAre(records, held);
  const done = await carryOut(store, planOverwrite(wanted, held));
  const stored = new Set([...done.teams, ...done.matches].map(keyOf));
  return {
    ...done,
    unreachable: done.unreachable + unread,
    spent: [...copies].flatMap(([key, record]) =>
      done.outcome === 'done' && stored.has(keyOf(record)) ? key : [],
    ),
  };
}
